package room

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/apierror"
)

const maxCodeAttempts = 5

// Errors of the lookups.
var (
	ErrNotFound       = apierror.New(http.StatusNotFound, "room_not_found", "no unexpired room has this code")
	ErrMemberNotFound = apierror.New(http.StatusNotFound, "member_not_found", "the device is not a member of the room")
)

// Store reads and writes rooms in PostgreSQL.
type Store struct {
	db    *gorm.DB
	clock clockwork.Clock
}

// NewStore returns a Store.
func NewStore(db *gorm.DB, clock clockwork.Clock) *Store {
	return &Store{db: db, clock: clock}
}

// FindRoom returns the unexpired room with the code, or ErrNotFound.
func (s *Store) FindRoom(ctx context.Context, code string) (Room, error) {
	var found Room
	result := s.selectUnexpiredRoom(ctx, code).Find(&found)
	return found, checkFound(result, ErrNotFound)
}

// LoadRoom starts a new epoch of the unexpired room with the code, and returns it with its members in list order.
func (s *Store) LoadRoom(ctx context.Context, code string) (Room, []Member, error) {
	var loaded Room
	result := s.selectUnexpiredRoom(ctx, code).Model(&loaded).Clauses(clause.Returning{}).
		Update("epoch", gorm.Expr("epoch + 1"))
	if err := checkFound(result, ErrNotFound); err != nil {
		return Room{}, nil, err
	}
	var members []Member
	if err := s.db.WithContext(ctx).Where("room_id = ?", loaded.ID).Order("join_index").Find(&members).Error; err != nil {
		return Room{}, nil, fmt.Errorf("load members: %w", err)
	}
	return loaded, members, nil
}

// FindMember returns the device's member in the room with the code, whether or not the room has expired or the
// member has left. It returns ErrMemberNotFound if the device never joined.
func (s *Store) FindMember(ctx context.Context, code string, deviceID uuid.UUID) (Member, error) {
	var found Member
	result := s.selectMember(ctx, code, deviceID).Find(&found)
	return found, checkFound(result, ErrMemberNotFound)
}

// ListRoute returns a participant's unexpired route, oldest point first.
func (s *Store) ListRoute(ctx context.Context, participantID uuid.UUID) ([]LocationPoint, error) {
	var points []LocationPoint
	err := s.db.WithContext(ctx).
		Where("participant_id = ? AND at > ?", participantID, s.clock.Now().Add(-RouteRetention)).
		Order("at").Find(&points).Error
	if err != nil {
		return nil, fmt.Errorf("list route: %w", err)
	}
	return points, nil
}

// SetPhotoURL sets or clears the photo of a listed member.
func (s *Store) SetPhotoURL(ctx context.Context, code string, deviceID uuid.UUID, photoURL *string) error {
	err := s.selectMember(ctx, code, deviceID).Model(&Member{}).
		Where("presence NOT IN ?", []Presence{PresenceLeft, PresenceRemoved}).
		Update("photo_url", photoURL).Error
	if err != nil {
		return fmt.Errorf("set photo URL: %w", err)
	}
	return nil
}

// RevokeGuide turns the guide's rooms into free rooms from which the guide is removed, and returns them.
// Each starts a new epoch, so the node that has it loaded must reload it.
func (s *Store) RevokeGuide(ctx context.Context, guideID uuid.UUID) ([]Room, error) {
	var rooms []Room
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
			Where("guide_id = ?", guideID).Order("id").Find(&rooms).Error
		if err != nil {
			return err
		}
		for index := range rooms {
			if err := removeGuide(tx, &rooms[index]); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("revoke guide's rooms: %w", err)
	}
	return rooms, nil
}

func removeGuide(tx *gorm.DB, guided *Room) error {
	guide := NewMember(guided.ID, guided.HostDeviceID)
	if err := tx.Find(&guide).Error; err != nil {
		return err
	}
	guide.Unlist(PresenceRemoved)
	guided.Epoch++
	guide.Epoch = guided.Epoch
	guided.GuideID, guided.GuideCompany = nil, nil
	guided.HostDeviceID = uuid.Nil
	guided.PlanTier = api.PlanTierFree
	guided.RotateDirectKey()
	if err := tx.Save(guided).Error; err != nil {
		return err
	}
	if err := tx.Save(&guide).Error; err != nil {
		return err
	}
	return tx.Model(&Member{}).Where("room_id = ?", guided.ID).Update("photo_url", nil).Error
}

// insertRoom completes created with its ID, code, key and times, and stores it.
func (s *Store) insertRoom(ctx context.Context, created *Room) error {
	created.ID = uuid.New()
	created.CreatedAt = s.clock.Now()
	created.LastOccupiedAt = created.CreatedAt
	created.RotateDirectKey()
	var err error
	for range maxCodeAttempts {
		created.Code = generateCode()
		if err = s.db.WithContext(ctx).Create(created).Error; !errors.Is(err, gorm.ErrDuplicatedKey) {
			break
		}
	}
	if err != nil {
		return fmt.Errorf("insert room: %w", err)
	}
	return nil
}

func (s *Store) selectUnexpiredRoom(ctx context.Context, code string) *gorm.DB {
	return s.db.WithContext(ctx).
		Where("code = ? AND last_occupied_at > ?", sanitizeCode(code), s.clock.Now().Add(-IdleLifetime))
}

func (s *Store) selectMember(ctx context.Context, code string, deviceID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).
		Where("device_id = ? AND room_id = (SELECT id FROM rooms WHERE code = ?)", deviceID, sanitizeCode(code))
}

// sanitizeCode replaces a malformed code with one that matches no room, because PostgreSQL fails on a NUL byte.
func sanitizeCode(code string) string {
	if IsCanonicalCode(code) {
		return code
	}
	return ""
}

func checkFound(result *gorm.DB, errNotFound error) error {
	if result.Error != nil {
		return fmt.Errorf("query %s: %w", result.Statement.Table, result.Error)
	}
	if result.RowsAffected == 0 {
		return errNotFound
	}
	return nil
}
