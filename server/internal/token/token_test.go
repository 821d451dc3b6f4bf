package token_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/apierror"
	"yamabiko/server/internal/token"
)

func TestTokenIsValidOnlyForItsAudienceSecretAndLifetime(t *testing.T) {
	clock := clockwork.NewFakeClock()
	signer := token.NewSigner("secret", clock)
	subject := uuid.New()
	signed, err := signer.SignToken("guide", subject, time.Hour)
	require.NoError(t, err)

	actual, err := signer.VerifyToken("guide", signed)
	require.NoError(t, err)
	assert.Equal(t, subject, actual)

	_, err = signer.VerifyToken("device", signed)
	assert.ErrorIs(t, err, apierror.ErrUnauthorized, "other audience")
	_, err = token.NewSigner("other secret", clock).VerifyToken("guide", signed)
	assert.ErrorIs(t, err, apierror.ErrUnauthorized, "other secret")
	clock.Advance(time.Hour)
	_, err = signer.VerifyToken("guide", signed)
	assert.ErrorIs(t, err, apierror.ErrUnauthorized, "expired")
}
