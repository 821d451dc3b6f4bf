package guide_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/app"
	"yamabiko/server/internal/apptest"
	"yamabiko/server/internal/guide"
	"yamabiko/server/internal/guide/guidetest"
)

// deployment is a server whose real S3 and SMTP clients talk to local servers.
type deployment struct {
	*apptest.Server
	t           *testing.T
	storage     *guidetest.Storage
	mail        *guidetest.MailSink
	invitations chan guidetest.Invitation
}

type signedInGuide struct {
	api.GuideAccount
	device      api.DeviceRegistration
	signInToken string
}

// tour is a guide's room with the guide and one customer in it.
type tour struct {
	*deployment
	guide       signedInGuide
	code        string
	guideSocket *apptest.Socket
	customer    *apptest.Socket
}

func startDeployment(t *testing.T, configure ...func(*app.Options)) *deployment {
	t.Helper()
	t.Parallel()
	d := &deployment{t: t, invitations: make(chan guidetest.Invitation, 10)}
	var err error
	d.storage, err = guidetest.StartStorage()
	require.NoError(t, err)
	t.Cleanup(d.storage.Close)
	d.mail, err = guidetest.StartMailSink(func(invitation guidetest.Invitation) { d.invitations <- invitation })
	require.NoError(t, err)
	t.Cleanup(d.mail.Close)
	d.Server = apptest.StartServer(t, slices.Insert(configure, 0, func(options *app.Options) {
		options.Staff.Storage = d.storage.Settings
		options.Staff.Mail = d.mail.Settings
	})...)
	return d
}

func (d *deployment) createCompany(name string) guide.Company {
	company, err := d.Staff.Accounts.CreateCompany(d.t.Context(), name, guide.DefaultMaxMembers)
	require.NoError(d.t, err)
	return company
}

// inviteGuide returns once the mailed token is valid.
func (d *deployment) inviteGuide(companyID uuid.UUID, email string) (guide.Guide, guidetest.Invitation) {
	d.t.Helper()
	issued, err := d.Staff.Accounts.IssueGuide(d.t.Context(), companyID, email)
	require.NoError(d.t, err)
	require.Eventually(d.t, func() bool {
		var stored guide.Guide
		return d.DB.Take(&stored, issued.ID).Error == nil && !bytes.Equal(stored.SignInTokenHash, issued.SignInTokenHash)
	}, apptest.Timeout, apptest.PollInterval)
	return issued, <-d.invitations
}

func (d *deployment) sendSignIn(device api.DeviceRegistration, signInToken string) apptest.Response {
	return d.SendRequest(apptest.Request{
		Method: http.MethodPost, Path: "/guide/session", Token: device.DeviceToken,
		Body: api.GuideSignIn{SignInToken: signInToken},
	})
}

func (d *deployment) signInNewGuide(companyID uuid.UUID) signedInGuide {
	_, invitation := d.inviteGuide(companyID, uuid.NewString()+"@example.test")
	device := d.RegisterDevice()
	session := apptest.DecodeResponse[api.GuideAccount](d.sendSignIn(device, invitation.SignInToken), http.StatusCreated)
	return signedInGuide{GuideAccount: session, device: device, signInToken: invitation.SignInToken}
}

func (d *deployment) getProfile(sessionToken string) apptest.Response {
	return d.SendRequest(apptest.Request{Path: "/guide/session", Token: sessionToken})
}

func (d *deployment) countObjects() int {
	count, err := d.storage.CountObjects()
	require.NoError(d.t, err)
	return count
}

func (d *deployment) waitForEmptyBucket() {
	d.t.Helper()
	require.Eventually(d.t, func() bool { return d.countObjects() == 0 }, apptest.Timeout, apptest.PollInterval)
}

func (d *deployment) purgePhotosAfter(delay time.Duration) error {
	d.Clock.Advance(delay)
	return d.Jobs.RunScheduledTask(d.t.Context(), guide.PurgeTaskName)
}

func startTour(t *testing.T, configure ...func(*app.Options)) *tour {
	t.Helper()
	d := startDeployment(t, configure...)
	host := d.signInNewGuide(d.createCompany("Test Tours").ID)
	response := d.SendRequest(apptest.Request{Method: http.MethodPost, Path: "/guide/rooms", Token: host.Token})
	code := apptest.DecodeResponse[api.CreatedRoom](response, http.StatusCreated).Code
	return &tour{
		deployment:  d,
		guide:       host,
		code:        code,
		guideSocket: d.JoinRoom(code, host.device),
		customer:    d.JoinRoom(code, d.RegisterDevice()),
	}
}

func (r *tour) buildUpload(photo []byte) apptest.Request {
	return apptest.Request{
		Method: http.MethodPut,
		Path:   "/rooms/" + r.code + "/photo?companyId=" + r.guide.CompanyID.String(),
		Token:  r.customer.Device.DeviceToken,
		Body:   photo,
		Header: http.Header{"Content-Type": {"application/octet-stream"}},
	}
}

// uploadPhoto returns the photoUrl that the guide receives.
func (r *tour) uploadPhoto(photo []byte) string {
	r.t.Helper()
	response := r.SendRequest(r.buildUpload(photo))
	require.Equal(r.t, http.StatusNoContent, response.Status, "body: %s", response.Body)
	return r.waitForPhotoURL()
}

func (r *tour) waitForPhotoURL() string {
	hasPhoto := func(member api.Member) bool { return member.PhotoURL != nil }
	return *apptest.WaitForMessage(r.guideSocket, "memberUpdated", hasPhoto).PhotoURL
}

func (r *tour) fetchPhoto(photoURL, bearerToken string) apptest.Response {
	return r.SendRequest(apptest.Request{Path: photoURL, Token: bearerToken})
}

func (r *tour) sendAsCustomer(method, path string) {
	r.t.Helper()
	response := r.SendRequest(apptest.Request{Method: method, Path: path, Token: r.customer.Device.DeviceToken})
	require.Equal(r.t, http.StatusNoContent, response.Status, "body: %s", response.Body)
}

func encodeJPEG(t *testing.T, width, height int) []byte {
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return encoded.Bytes()
}
