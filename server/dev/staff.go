package main

import (
	"context"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"yamabiko/server/internal/apierror"
	"yamabiko/server/internal/broadcast"
	"yamabiko/server/internal/guide"
	"yamabiko/server/internal/guide/guidetest"
	"yamabiko/server/internal/httpapi"
)

var (
	seedGuide = guideRequest{Company: "Test Guides", Email: "guide@yamabiko.test"}
	seedVenue = venueRequest{ResortID: "niseko-united", Name: "Grand Hirafu", Passcode: "test-passcode"}
)

type guideRequest struct {
	Company string `json:"company" binding:"required"`
	Email   string `json:"email" binding:"required"`
}

type venueRequest struct {
	ResortID string `json:"resortId" binding:"required"`
	Name     string `json:"name" binding:"required"`
	Passcode string `json:"passcode" binding:"required"`
}

// configureStaff starts the in-memory S3 server and the mail sink, and points the real clients at them.
func (s *devServer) configureStaff(ctx context.Context) error {
	storage, err := guidetest.StartStorage()
	if err != nil {
		return err
	}
	context.AfterFunc(ctx, storage.Close)
	sink, err := guidetest.StartMailSink(func(invitation guidetest.Invitation) {
		s.signInTokens.Store(invitation.Recipient, invitation.SignInToken)
		fmt.Printf("Guide Mode test login: sign-in code %s (mailed to %s)\n", invitation.SignInToken, invitation.Recipient)
	})
	if err != nil {
		return err
	}
	context.AfterFunc(ctx, sink.Close)
	s.options.Staff.Storage = storage.Settings
	s.options.Staff.Mail = sink.Settings
	// Every end-to-end test signs in from one address.
	s.options.Staff.SignInFailuresPerAddressPerHour = 100000
	return nil
}

// setUpStaff seeds a guide and a venue, and adds the routes with which end-to-end tests act as the operator.
func (s *devServer) setUpStaff(ctx context.Context) error {
	s.routes.POST("/guides", handleCommand(s.issueGuide))
	s.routes.POST("/guides/revocations", handleCommand(s.revokeGuide))
	s.routes.GET("/guides/sign-in-token", s.getSignInToken)
	s.routes.POST("/venues", handleCommand(s.setUpVenue))

	if err := s.setUpVenue(ctx, seedVenue); err != nil {
		return err
	}
	fmt.Printf("MC Broadcast test login: venue %s, passcode %s\n", seedVenue.Name, seedVenue.Passcode)
	return s.issueGuide(ctx, seedGuide)
}

func (s *devServer) issueGuide(ctx context.Context, request guideRequest) error {
	var company guide.Company
	err := s.app.DB.WithContext(ctx).Find(&company, "name = ?", request.Company).Error
	if err == nil && company.ID == uuid.Nil {
		company, err = s.app.Staff.Accounts.CreateCompany(ctx, request.Company, guide.DefaultMaxMembers)
	}
	if err == nil {
		_, err = s.app.Staff.Accounts.IssueGuide(ctx, company.ID, request.Email)
	}
	return err
}

func (s *devServer) revokeGuide(ctx context.Context, request guideRequest) error {
	var issued guide.Guide
	if err := s.app.DB.WithContext(ctx).Take(&issued, "email = ? AND revoked_at IS NULL", request.Email).Error; err != nil {
		return err
	}
	return s.app.Staff.Accounts.RevokeGuide(ctx, issued.ID)
}

// getSignInToken responds with 404 until the token mailed to the email parameter is valid.
func (s *devServer) getSignInToken(c *gin.Context) {
	email := c.Query("email")
	err := s.app.DB.WithContext(c.Request.Context()).
		Take(&guide.Guide{}, "email = ? AND mailed_at IS NOT NULL", email).Error
	signInToken, isMailed := s.signInTokens.Load(email)
	if err != nil || !isMailed {
		httpapi.WriteError(c, apierror.ErrNotFound)
		return
	}
	c.String(http.StatusOK, "%s", signInToken)
}

// setUpVenue creates the venue unless it exists, and sets its passcode.
func (s *devServer) setUpVenue(ctx context.Context, request venueRequest) error {
	venue := broadcast.Venue{ResortID: request.ResortID, Name: request.Name}
	err := s.app.DB.WithContext(ctx).Where(&venue).Find(&venue).Error
	if err == nil && venue.ID == uuid.Nil {
		venue, err = s.app.Staff.Venues.CreateVenue(ctx, request.ResortID, request.Name)
	}
	if err != nil {
		return err
	}
	return s.app.Staff.Venues.SetPasscode(ctx, venue.ID, request.Passcode)
}
