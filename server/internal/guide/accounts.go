// Package guide implements Guide Mode: companies, their guides' accounts and rooms, and customers' face photos.
package guide

import (
	"context"
	"errors"
	"fmt"
	"net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"yamabiko/server/internal/jobs"
	"yamabiko/server/internal/realtime"
	"yamabiko/server/internal/usertext"
)

// DefaultMaxMembers is the room size of a company that names none.
const DefaultMaxMembers = 12

const (
	maxCompanyNameLength = 40
	minRoomSize          = 2

	revokedGuideRetention = 30 * 24 * time.Hour
)

// Company employs guides.
type Company struct {
	ID   uuid.UUID
	Name string
	// MaxMembers is the size of its guides' rooms, the guide included.
	MaxMembers int
}

// Guide is an account that a company issued.
type Guide struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	Company   Company
	Email     string
	CreatedAt time.Time
	// SignInTokenHash and MailedAt are nil until the first invitation is sent.
	SignInTokenHash []byte
	MailedAt        *time.Time
	RevokedAt       *time.Time
}

// Accounts implements the operator's commands.
type Accounts struct {
	DB     *gorm.DB
	Clock  clockwork.Clock
	Jobs   *jobs.Runner
	Hub    *realtime.Hub
	Photos *Photos
	Mail   MailSettings
}

// CreateCompany stores a company whose guides' rooms hold maxMembers.
func (a *Accounts) CreateCompany(ctx context.Context, name string, maxMembers int) (Company, error) {
	name, err := usertext.ParseLine(name, maxCompanyNameLength)
	if err != nil {
		return Company{}, fmt.Errorf("company name %w", err)
	}
	if maxMembers < minRoomSize || maxMembers > realtime.MaxListedMembers {
		return Company{}, fmt.Errorf("member limit must be between %d and %d, received %d",
			minRoomSize, realtime.MaxListedMembers, maxMembers)
	}
	company := Company{ID: uuid.New(), Name: name, MaxMembers: maxMembers}
	err = a.DB.WithContext(ctx).Create(&company).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return Company{}, fmt.Errorf("company %q already exists", name)
	}
	return company, err
}

// ListCompanies returns every company, by name.
func (a *Accounts) ListCompanies(ctx context.Context) (companies []Company, err error) {
	err = a.DB.WithContext(ctx).Order("name").Find(&companies).Error
	return companies, err
}

// DeleteCompany deletes a company and its guides, all of whom must be revoked.
func (a *Accounts) DeleteCompany(ctx context.Context, companyID uuid.UUID) error {
	return a.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Where("company_id = ? AND revoked_at IS NOT NULL", companyID).Delete(&Guide{}).Error; err != nil {
			return fmt.Errorf("delete revoked guides: %w", err)
		}
		result := tx.Where("id = ?", companyID).Delete(&Company{})
		if errors.Is(result.Error, gorm.ErrForeignKeyViolated) {
			return fmt.Errorf("company %s has guides who are not revoked", companyID)
		}
		if result.Error == nil && result.RowsAffected == 0 {
			return fmt.Errorf("no company has ID %s", companyID)
		}
		return result.Error
	})
}

// IssueGuide creates the company's guide with the address, unless an active one exists, and queues the mail
// with a new sign-in token.
func (a *Accounts) IssueGuide(ctx context.Context, companyID uuid.UUID, email string) (Guide, error) {
	if a.Mail.Host == "" {
		return Guide{}, errMailNotConfigured
	}
	address, err := mail.ParseAddress(email)
	if err != nil {
		return Guide{}, fmt.Errorf("parse mail address %q: %w", email, err)
	}
	issued := Guide{CompanyID: companyID, Email: strings.ToLower(address.Address)}
	err = a.DB.WithContext(ctx).Omit("Company").
		Where("company_id = ? AND email = ? AND revoked_at IS NULL", companyID, issued.Email).
		Attrs(Guide{ID: uuid.New()}).FirstOrCreate(&issued).Error
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return Guide{}, fmt.Errorf("no company has ID %s", companyID)
	}
	if err != nil {
		return Guide{}, fmt.Errorf("store guide: %w", err)
	}
	return issued, InvitationTask.Enqueue(ctx, a.Jobs, issued.ID)
}

// ListGuides returns the company's guides, revoked ones included, by address.
func (a *Accounts) ListGuides(ctx context.Context, companyID uuid.UUID) (guides []Guide, err error) {
	db := a.DB.WithContext(ctx)
	if err := db.Take(&Company{}, companyID).Error; err != nil {
		return nil, fmt.Errorf("find company %s: %w", companyID, err)
	}
	err = db.Where("company_id = ?", companyID).Order("email, created_at").Find(&guides).Error
	return guides, err
}

// RevokeGuide ends the guide's sign-in token, sessions and rooms, and deletes the customers' photos. It is idempotent.
func (a *Accounts) RevokeGuide(ctx context.Context, guideID uuid.UUID) error {
	result := a.DB.WithContext(ctx).Model(&Guide{}).Where("id = ?", guideID).
		Update("revoked_at", gorm.Expr("COALESCE(revoked_at, ?)", a.Clock.Now()))
	if result.Error != nil {
		return fmt.Errorf("revoke guide %s: %w", guideID, result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("no guide has ID %s", guideID)
	}
	if err := a.Hub.RevokeGuide(ctx, guideID); err != nil {
		return err
	}
	return a.Photos.withdrawPhotos(ctx, "guide_id = ?", guideID)
}

// DeleteRevokedGuides deletes the guides who were revoked at least revokedGuideRetention ago.
func (a *Accounts) DeleteRevokedGuides(ctx context.Context) error {
	return a.DB.WithContext(ctx).Where("revoked_at <= ?", a.Clock.Now().Add(-revokedGuideRetention)).Delete(&Guide{}).Error
}

func selectActiveGuides(ctx context.Context, db *gorm.DB) *gorm.DB {
	return db.WithContext(ctx).Joins("Company").Where("guides.revoked_at IS NULL")
}
