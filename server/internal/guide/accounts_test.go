package guide_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/width"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/app"
	"yamabiko/server/internal/apptest"
	"yamabiko/server/internal/guide"
	"yamabiko/server/internal/lockout"
)

const guideEmail = "guide@example.test"

func TestMailedTokenSignsInHoweverItIsTyped(t *testing.T) {
	d := startDeployment(t)
	_, invitation := d.inviteGuide(d.createCompany("ニセコ <Tours>").ID, "Guide <Guide@Example.test>")
	assert.Equal(t, guideEmail, invitation.Recipient)
	assert.Contains(t, invitation.Body, "ニセコ <Tours>")

	mailed := invitation.SignInToken
	for _, typed := range []string{
		mailed,
		" " + strings.ToLower(strings.ReplaceAll(mailed, "-", " ")) + "\n",
		width.Widen.String(strings.ReplaceAll(mailed, "-", "ー")),
		strings.NewReplacer("O", "0", "I", "1").Replace(mailed),
	} {
		session := apptest.DecodeResponse[api.GuideAccount](d.sendSignIn(d.RegisterDevice(), typed), http.StatusCreated)
		assert.Equal(t, "ニセコ <Tours>", session.CompanyName)
	}
}

func TestSignInTokenIsStoredOnlyAsAHash(t *testing.T) {
	d := startDeployment(t)
	_, invitation := d.inviteGuide(d.createCompany("Test Tours").ID, guideEmail)

	var row string
	require.NoError(t, d.DB.Raw("SELECT guides::text || encode(sign_in_token_hash, 'escape') FROM guides").Scan(&row).Error)

	assert.NotContains(t, strings.ReplaceAll(row, "-", ""), strings.ReplaceAll(invitation.SignInToken, "-", ""))
}

func TestIssuingAgainReplacesTheTokenOfTheSameGuide(t *testing.T) {
	d := startDeployment(t)
	company := d.createCompany("Test Tours")
	firstGuide, first := d.inviteGuide(company.ID, guideEmail)

	secondGuide, second := d.inviteGuide(company.ID, guideEmail)

	assert.Equal(t, firstGuide.ID, secondGuide.ID)
	d.sendSignIn(d.RegisterDevice(), first.SignInToken).RequireError(http.StatusUnauthorized, "invalid_sign_in_token")
	assert.Equal(t, http.StatusCreated, d.sendSignIn(d.RegisterDevice(), second.SignInToken).Status)
}

func TestInvitationFailsForRetryAndKeepsTheOldTokenWhileMailIsDown(t *testing.T) {
	d := startDeployment(t)
	issued, invitation := d.inviteGuide(d.createCompany("Test Tours").ID, guideEmail)
	d.mail.IsDown.Store(true)

	require.ErrorContains(t, d.Staff.Accounts.SendInvitation(t.Context(), issued.ID), "SMTP status 451")

	assert.Equal(t, http.StatusCreated, d.sendSignIn(d.RegisterDevice(), invitation.SignInToken).Status)
}

func TestInvitationErrorOmitsTheGuidesAddress(t *testing.T) {
	d := startDeployment(t)
	issued, _ := d.inviteGuide(d.createCompany("Test Tours").ID, guideEmail)
	d.mail.IsDown.Store(true)

	err := d.Staff.Accounts.SendInvitation(t.Context(), issued.ID)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), guideEmail)
}

func TestDeliveredTokenSignsInWhenTheMailServerClosesBeforeQuit(t *testing.T) {
	d := startDeployment(t)
	issued, _ := d.inviteGuide(d.createCompany("Test Tours").ID, guideEmail)
	d.mail.ClosesBeforeQuit.Store(true)

	require.NoError(t, d.Staff.Accounts.SendInvitation(t.Context(), issued.ID))

	invitation := <-d.invitations
	assert.Equal(t, http.StatusCreated, d.sendSignIn(d.RegisterDevice(), invitation.SignInToken).Status)
}

func TestInvitationIsNotSentInPlainTextWhenStartTLSIsRequired(t *testing.T) {
	d := startDeployment(t, func(options *app.Options) { options.Staff.Mail.TLS = "starttls" })
	issued, err := d.Staff.Accounts.IssueGuide(t.Context(), d.createCompany("Test Tours").ID, guideEmail)
	require.NoError(t, err)

	require.ErrorContains(t, d.Staff.Accounts.SendInvitation(t.Context(), issued.ID), "STARTTLS")

	assert.Empty(t, d.invitations)
}

func TestOperatorInputIsValidated(t *testing.T) {
	d := startDeployment(t)
	accounts, ctx := d.Staff.Accounts, t.Context()
	company := d.createCompany("Test Tours")

	_, err := accounts.CreateCompany(ctx, "Test Tours", 12)
	assert.ErrorContains(t, err, "already exists")
	_, err = accounts.CreateCompany(ctx, "Other Tours", 1)
	assert.ErrorContains(t, err, "member limit must be between")
	_, err = accounts.IssueGuide(ctx, company.ID, guideEmail+"\r\nBcc: other@example.test")
	assert.ErrorContains(t, err, "parse mail address")
	_, err = accounts.IssueGuide(ctx, uuid.New(), guideEmail)
	assert.ErrorContains(t, err, "no company has ID")
	assert.ErrorContains(t, accounts.RevokeGuide(ctx, uuid.New()), "no guide has ID")
}

func TestFiveWrongTokensLockOutTheRightOne(t *testing.T) {
	d := startDeployment(t)
	_, invitation := d.inviteGuide(d.createCompany("Test Tours").ID, guideEmail)
	device := d.RegisterDevice()

	for range lockout.MaxFailures {
		d.sendSignIn(device, "WRONG").RequireError(http.StatusUnauthorized, "invalid_sign_in_token")
	}

	d.sendSignIn(device, invitation.SignInToken).RequireError(http.StatusTooManyRequests, "sign_in_locked")
}

func TestSessionExpires(t *testing.T) {
	d := startDeployment(t)
	sessionToken := d.signInNewGuide(d.createCompany("Test Tours").ID).Token
	require.Equal(t, http.StatusOK, d.getProfile(sessionToken).Status)

	d.Clock.Advance(guide.SessionLifetime)

	d.getProfile(sessionToken).RequireError(http.StatusUnauthorized, "invalid_session")
}

func TestSignOutEndsTheSession(t *testing.T) {
	d := startDeployment(t)
	sessionToken := d.signInNewGuide(d.createCompany("Test Tours").ID).Token

	d.SendRequest(apptest.Request{Method: http.MethodDelete, Path: "/guide/session", Token: sessionToken})

	d.getProfile(sessionToken).RequireError(http.StatusUnauthorized, "invalid_session")
}

func TestCustomerLearnsTheCompanyOfAnUnmeteredRoomForTwelve(t *testing.T) {
	info := startTour(t).customer.Accepted.Room

	assert.Equal(t, "Test Tours", info.GuideCompany.Name)
	assert.False(t, info.Metered)
	assert.Equal(t, 12, info.MaxMembers)
}

func TestRevocationOnAnotherNodeEndsTheGuidesAccessAtOnce(t *testing.T) {
	r := startTour(t)
	photoURL := r.uploadPhoto(encodeJPEG(t, 8, 8))

	require.NoError(t, r.StartNode().Staff.Accounts.RevokeGuide(t.Context(), r.guide.ID))

	r.fetchPhoto(photoURL, r.guide.Token).RequireError(http.StatusUnauthorized, "invalid_session")
	r.sendSignIn(r.guide.device, r.guide.signInToken).RequireError(http.StatusUnauthorized, "invalid_sign_in_token")
	assert.Equal(t, websocket.CloseServiceRestart, r.guideSocket.WaitForClose())
	r.SendJoin(r.code, r.guide.device).RequireRejection(api.RejectionReasonRemovedFromRoom)
	assert.Zero(t, r.countObjects())
}

func TestPurgeDeletesOnlyExpiredSessions(t *testing.T) {
	d := startDeployment(t)
	company := d.createCompany("Test Tours")
	d.signInNewGuide(company.ID)
	d.Clock.Advance(guide.SessionLifetime + time.Second)
	sessionToken := d.signInNewGuide(company.ID).Token

	require.NoError(t, d.Jobs.RunScheduledTask(t.Context(), "guide:purge-sessions"))

	var sessionCount int64
	require.NoError(t, d.DB.Table("guide_sessions").Count(&sessionCount).Error)
	assert.EqualValues(t, 1, sessionCount)
	assert.Equal(t, http.StatusOK, d.getProfile(sessionToken).Status)
}

func TestGuideIsDeletedThirtyDaysAfterRevocation(t *testing.T) {
	d := startDeployment(t)
	accounts, ctx := d.Staff.Accounts, t.Context()
	company := d.createCompany("Test Tours")
	d.inviteGuide(company.ID, guideEmail)
	require.NoError(t, accounts.RevokeGuide(ctx, d.signInNewGuide(company.ID).ID))
	countGuidesAfter := func(delay time.Duration) int {
		d.Clock.Advance(delay)
		require.NoError(t, d.Jobs.RunScheduledTask(ctx, "guide:purge-revoked"))
		guides, err := accounts.ListGuides(ctx, company.ID)
		require.NoError(t, err)
		return len(guides)
	}

	assert.Equal(t, 2, countGuidesAfter(29*24*time.Hour))
	assert.Equal(t, 1, countGuidesAfter(25*time.Hour))
}

func TestCompanyCanBeDeletedOnlyOnceItsGuidesAreRevoked(t *testing.T) {
	d := startDeployment(t)
	accounts, ctx := d.Staff.Accounts, t.Context()
	company := d.createCompany("Test Tours")
	guideID := d.signInNewGuide(company.ID).ID
	require.ErrorContains(t, accounts.DeleteCompany(ctx, company.ID), "not revoked")
	require.NoError(t, accounts.RevokeGuide(ctx, guideID))

	require.NoError(t, accounts.DeleteCompany(ctx, company.ID))

	companies, err := accounts.ListCompanies(ctx)
	require.NoError(t, err)
	assert.Empty(t, companies)
}
