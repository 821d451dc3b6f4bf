package realtime

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/room"
)

const (
	maxRouteAccuracyM = 100
	maxPositionLead   = time.Minute
)

// positionUpload is one loc or locBatch. It is acknowledged once its route points are committed.
type positionUpload struct {
	conn     *connection
	deviceID uuid.UUID
	// roomCode is the room in which the points were taken.
	roomCode string
	// owner is the member that the points belong to. It is nil until the saver has looked up another room's.
	owner *room.Member
	// points are the valid points; atMs also lists the refused ones.
	points []api.Position
	atMs   []int64
}

func (u positionUpload) listRoutePoints() []room.LocationPoint {
	var route []room.LocationPoint
	for _, point := range u.points {
		if u.owner != nil && point.AccuracyM <= maxRouteAccuracyM {
			route = append(route, room.LocationPoint{
				ParticipantID: u.owner.ParticipantID,
				MemberID:      u.owner.ID,
				RoomID:        u.owner.RoomID,
				At:            point.At,
				Lat:           point.Lat,
				Lng:           point.Lng,
				AccuracyM:     point.AccuracyM,
			})
		}
	}
	return route
}

// handlePositions validates each point separately, so that one impossible fix does not block its batch.
func (s *session) handlePositions(received message) error {
	values, roomCode, err := splitPositions(received)
	if err != nil {
		return err
	}
	upload := positionUpload{conn: s.conn, roomCode: getValueOr(roomCode, s.room.Code)}
	now := s.hub.getServerTime()
	var refusal error
	for _, value := range values {
		point, err := bindValue[api.Position](value)
		if err == nil && !point.At.IsZero() {
			point.At = point.At.UTC().Truncate(time.Millisecond)
			upload.atMs = append(upload.atMs, point.At.UnixMilli())
		}
		if err == nil {
			err = checkPosition(value, point.At, now)
		}
		if err != nil {
			refusal = err
			continue
		}
		upload.points = append(upload.points, point)
	}
	if len(upload.atMs) > 0 {
		s.runWithRoomLock(func() { s.room.addPositions(s.member, upload) })
	}
	return refusal
}

// splitPositions returns the unvalidated points of a loc or locBatch, and the batch's room code if it has one.
func splitPositions(received message) (values []any, roomCode *string, err error) {
	if received.Type == typeLoc {
		return []any{received.Payload}, nil, nil
	}
	batch, err := bindValue[struct {
		Code   *string `json:"code"`
		Points []any   `json:"points"`
	}](received.Payload)
	if err != nil {
		return nil, nil, err
	}
	maxPoints := int(*getPayloadSchema(typeLocBatch).Properties["points"].Value.MaxItems)
	if len(batch.Points) == 0 || len(batch.Points) > maxPoints {
		return nil, nil, newRejection(api.RejectionReasonInvalidMessage, "points must have 1 to %d items", maxPoints)
	}
	return batch.Points, batch.Code, nil
}

func checkPosition(value any, at, now time.Time) error {
	err := validateValue(getPayloadSchema(typeLoc), value)
	if err == nil && (at.After(now.Add(maxPositionLead)) || at.Before(now.Add(-room.RouteRetention))) {
		err = fmt.Errorf("at must be from %s before to %s after the server time", room.RouteRetention, maxPositionLead)
	}
	if err != nil {
		return newRejection(api.RejectionReasonInvalidLocation, "%v", err)
	}
	return nil
}

func (r *liveRoom) addPositions(sender *liveMember, upload positionUpload) {
	upload.deviceID = sender.DeviceID
	if upload.roomCode == r.Code {
		upload.owner = new(sender.Member)
		r.updatePosition(sender, upload.points)
	}
	r.unsaved.uploads = append(r.unsaved.uploads, upload)
	r.hub.saver.requestSave(r)
}

func (r *liveRoom) updatePosition(member *liveMember, points []api.Position) {
	if len(points) == 0 {
		return
	}
	newest := slices.MaxFunc(points, func(a, b api.Position) int { return a.At.Compare(b.At) })
	if member.Position == nil || newest.At.After(member.Position.At) {
		member.Position = &newest
		r.markMemberUnsaved(member)
		r.broadcastMessage(typeLoc, describePosition(member), member)
	}
}

// deleteDeviceData drops what the room holds of a device whose data is being deleted.
func (r *liveRoom) deleteDeviceData(deviceID uuid.UUID) {
	r.mu.Lock()
	defer r.mu.Unlock()
	member := r.members[deviceID]
	if member == nil {
		return
	}
	for index, upload := range r.unsaved.uploads {
		if upload.deviceID == deviceID {
			r.unsaved.uploads[index].points = nil
		}
	}
	member.Position = nil
	r.markMemberUnsaved(member)
	r.updateMember(member, func() { member.PhotoURL = nil })
}

func describePosition(member *liveMember) api.MemberLocPayload {
	return api.MemberLocPayload{
		MemberID:  member.ID.String(),
		Lat:       member.Position.Lat,
		Lng:       member.Position.Lng,
		AccuracyM: member.Position.AccuracyM,
		At:        member.Position.At,
	}
}
