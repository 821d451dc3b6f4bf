package guide_test

import (
	"bytes"
	"encoding/binary"
	"image/jpeg"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/app"
	"yamabiko/server/internal/apptest"
	"yamabiko/server/internal/guide"
)

const exifMarker = "GPS 42.86N 140.70E"

// addExif inserts an Exif segment that holds exifMarker and the orientation "rotate 90 degrees clockwise".
func addExif(photo []byte) []byte {
	const orientationTag = "\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00"
	exif := "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01" + orientationTag + "\x00\x00\x00\x00" + exifMarker
	header := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(exif)+2))
	return slices.Concat(photo[:2], header, []byte(exif), photo[2:])
}

// declareSize changes the dimensions in a JPEG's frame header, and nothing else.
func declareSize(photo []byte, width, height uint16) []byte {
	frameIndex := bytes.Index(photo, []byte{0xff, 0xc0})
	binary.BigEndian.PutUint16(photo[frameIndex+5:], height)
	binary.BigEndian.PutUint16(photo[frameIndex+7:], width)
	return photo
}

func TestGuideGetsAnUprightDownsizedPhotoWithoutMetadata(t *testing.T) {
	r := startTour(t)

	response := r.fetchPhoto(r.uploadPhoto(addExif(encodeJPEG(t, 640, 320))), r.guide.Token)

	require.Equal(t, http.StatusOK, response.Status)
	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
	assert.NotContains(t, string(response.Body), exifMarker)
	actual, err := jpeg.DecodeConfig(bytes.NewReader(response.Body))
	require.NoError(t, err)
	assert.Equal(t, []int{256, 512}, []int{actual.Width, actual.Height})
}

func TestOnlyTheRoomsGuideGetsThePhoto(t *testing.T) {
	r := startTour(t)
	photoURL := r.uploadPhoto(encodeJPEG(t, 8, 8))

	for name, bearerToken := range map[string]string{
		"no token":                 "",
		"the photo's customer":     r.customer.Device.DeviceToken,
		"another customer":         r.JoinRoom(r.code, r.RegisterDevice()).Device.DeviceToken,
		"the guide's device token": r.guide.device.DeviceToken,
	} {
		assert.Equal(t, http.StatusUnauthorized, r.fetchPhoto(photoURL, bearerToken).Status, name)
	}
	for name, companyID := range map[string]uuid.UUID{
		"another company's guide":           r.createCompany("Other Tours").ID,
		"another guide of the same company": r.guide.CompanyID,
	} {
		assert.Equal(t, http.StatusNotFound, r.fetchPhoto(photoURL, r.signInNewGuide(companyID).Token).Status, name)
	}
}

func TestPhotoUploadedToAnotherNodeReachesTheGuide(t *testing.T) {
	r := startTour(t)
	require.NoError(t, r.Call.Hub.SaveRooms(t.Context()))

	require.Equal(t, http.StatusNoContent, r.StartNode().SendRequest(r.buildUpload(encodeJPEG(t, 8, 8))).Status)

	assert.Equal(t, http.StatusOK, r.fetchPhoto(r.waitForPhotoURL(), r.guide.Token).Status)
}

func TestInvalidUploadIsRefusedAndKeepsTheEarlierPhoto(t *testing.T) {
	r := startTour(t)
	photo := encodeJPEG(t, 64, 64)
	photoURL := r.uploadPhoto(photo)

	for _, upload := range []struct {
		body           []byte
		expectedStatus int
		expectedCode   string
	}{
		{[]byte{}, http.StatusBadRequest, "invalid_photo"},
		{[]byte("<svg></svg>"), http.StatusBadRequest, "invalid_photo"},
		{photo[:len(photo)-20], http.StatusBadRequest, "invalid_photo"},
		{declareSize(slices.Clone(photo), 9000, 9000), http.StatusRequestEntityTooLarge, "photo_too_large"},
	} {
		r.SendRequest(r.buildUpload(upload.body)).RequireError(upload.expectedStatus, upload.expectedCode)
	}

	assert.Equal(t, http.StatusOK, r.fetchPhoto(photoURL, r.guide.Token).Status)
}

func TestPhotoLimitIsFiveMebibytes(t *testing.T) {
	r := startTour(t)
	photo := make([]byte, 5<<20+1)
	copy(photo, encodeJPEG(t, 8, 8))
	r.uploadPhoto(photo[:5<<20])

	// Without a connection, because the server closes one while the client is still writing to it.
	upload := r.buildUpload(photo)
	request := httptest.NewRequest(upload.Method, upload.Path, bytes.NewReader(photo))
	request.Header.Set("Authorization", "Bearer "+upload.Token)
	response := httptest.NewRecorder()
	r.Router.Engine.ServeHTTP(response, request)

	assert.Equal(t, http.StatusRequestEntityTooLarge, response.Code)
}

func TestPhotoLimitIs25Megapixels(t *testing.T) {
	r := startTour(t)
	// A header without its pixels passes the size check and then fails to decode, which is faster than a real photo.
	sendHeader := func(width, height uint16) apptest.Response {
		return r.SendRequest(r.buildUpload(declareSize(encodeJPEG(t, 8, 8), width, height)))
	}

	sendHeader(5000, 5000).RequireError(http.StatusBadRequest, "invalid_photo")
	sendHeader(5001, 5000).RequireError(http.StatusRequestEntityTooLarge, "photo_too_large")
}

func TestUploadRequiresMembership(t *testing.T) {
	r := startTour(t)
	upload := r.buildUpload(encodeJPEG(t, 8, 8))
	upload.Token = r.RegisterDevice().DeviceToken

	r.SendRequest(upload).RequireError(http.StatusNotFound, "member_not_found")
}

func TestUploadRequiresConsentForTheRoomsCompany(t *testing.T) {
	r := startTour(t)
	upload := r.buildUpload(encodeJPEG(t, 8, 8))
	upload.Path = strings.Replace(upload.Path, r.guide.CompanyID.String(), uuid.NewString(), 1)

	r.SendRequest(upload).RequireError(http.StatusConflict, "company_mismatch")
}

func TestNewPhotoReplacesTheEarlierOne(t *testing.T) {
	r := startTour(t)
	earlierURL := r.uploadPhoto(encodeJPEG(t, 8, 8))

	newURL := r.uploadPhoto(encodeJPEG(t, 8, 8))

	r.fetchPhoto(earlierURL, r.guide.Token).RequireError(http.StatusNotFound, "photo_not_found")
	assert.Equal(t, http.StatusOK, r.fetchPhoto(newURL, r.guide.Token).Status)
	assert.Equal(t, 1, r.countObjects())
}

func TestPhotoIsDeleted(t *testing.T) {
	t.Parallel()
	for name, endConsent := range map[string]func(r *tour){
		"when the customer leaves":       func(r *tour) { r.customer.SendMessage("leave", nil) },
		"when the customer withdraws it": func(r *tour) { r.sendAsCustomer(http.MethodDelete, "/rooms/"+r.code+"/photo") },
		"by Delete my data":              func(r *tour) { r.sendAsCustomer(http.MethodDelete, "/devices/me/data") },
		"when the guide removes the customer": func(r *tour) {
			r.guideSocket.SendMessage("removeMember", map[string]string{"memberId": r.customer.Accepted.MemberID})
		},
	} {
		t.Run(name, func(t *testing.T) {
			r := startTour(t)
			photoURL := r.uploadPhoto(encodeJPEG(t, 8, 8))

			endConsent(r)

			r.waitForEmptyBucket()
			r.fetchPhoto(photoURL, r.guide.Token).RequireError(http.StatusNotFound, "photo_not_found")
		})
	}
}

func TestPhotoOfACustomerWhoStaysIsDeletedWithin24Hours(t *testing.T) {
	r := startTour(t)
	r.uploadPhoto(encodeJPEG(t, 8, 8))
	require.NoError(t, r.purgePhotosAfter(23*time.Hour))
	require.Equal(t, 1, r.countObjects())

	require.NoError(t, r.purgePhotosAfter(time.Hour-guide.PurgeInterval))

	assert.Zero(t, r.countObjects())
	apptest.WaitForMessage(r.guideSocket, "memberUpdated", func(member api.Member) bool { return member.PhotoURL == nil })
}

func TestPhotoIsUnreadableAfter24HoursEvenBeforeThePurge(t *testing.T) {
	r := startTour(t)
	photoURL := r.uploadPhoto(encodeJPEG(t, 8, 8))

	r.Clock.Advance(24 * time.Hour)

	r.fetchPhoto(photoURL, r.guide.Token).RequireError(http.StatusNotFound, "photo_not_found")
}

func TestPhotoWithdrawnWhileStorageIsDownIsUnreadableAtOnceAndDeletedLater(t *testing.T) {
	r := startTour(t)
	photoURL := r.uploadPhoto(encodeJPEG(t, 8, 8))
	r.storage.IsDown.Store(true)

	r.sendAsCustomer(http.MethodDelete, "/devices/me/data")

	r.storage.IsDown.Store(false)
	require.Equal(t, 1, r.countObjects())
	r.fetchPhoto(photoURL, r.guide.Token).RequireError(http.StatusNotFound, "photo_not_found")
	require.NoError(t, r.purgePhotosAfter(guide.PurgeInterval))
	assert.Zero(t, r.countObjects())
	assert.Zero(t, r.CountRows("face_photos"))
}

func TestUploadWhileStorageIsDownIsRefusedAndKeepsTheEarlierPhoto(t *testing.T) {
	r := startTour(t)
	photoURL := r.uploadPhoto(encodeJPEG(t, 8, 8))
	r.storage.IsDown.Store(true)

	r.SendRequest(r.buildUpload(encodeJPEG(t, 8, 8))).RequireError(http.StatusServiceUnavailable, "photo_storage_unavailable")

	r.storage.IsDown.Store(false)
	require.NoError(t, r.purgePhotosAfter(guide.PurgeInterval))
	assert.Equal(t, http.StatusOK, r.fetchPhoto(photoURL, r.guide.Token).Status)
}

func TestUploadIsRefusedWithoutABucket(t *testing.T) {
	r := startTour(t, func(options *app.Options) { options.Staff.Storage.Bucket = "" })

	r.SendRequest(r.buildUpload(encodeJPEG(t, 8, 8))).RequireError(http.StatusServiceUnavailable, "photo_storage_unavailable")
}

func TestADeviceUploads20TimesAnHour(t *testing.T) {
	r := startTour(t)
	upload := r.buildUpload([]byte("not an image"))
	for range 20 {
		r.SendRequest(upload).RequireError(http.StatusBadRequest, "invalid_photo")
	}

	r.SendRequest(upload).RequireError(http.StatusTooManyRequests, "rate_limited")
}
