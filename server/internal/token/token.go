// Package token signs and verifies the server's JSON Web Tokens.
package token

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"yamabiko/server/internal/apierror"
)

// NoExpiry is the lifetime of a token that never expires.
const NoExpiry time.Duration = 0

// Signer signs tokens with TOKEN_SECRET. The audience separates kinds of token, so one cannot pass for another.
type Signer struct {
	secret []byte
	clock  clockwork.Clock
}

// NewSigner returns a Signer for secret.
func NewSigner(secret string, clock clockwork.Clock) *Signer {
	return &Signer{secret: []byte(secret), clock: clock}
}

// SignToken returns a token for subject that is valid for lifetime.
func (s *Signer) SignToken(audience string, subject uuid.UUID, lifetime time.Duration) (string, error) {
	claims := jwt.RegisteredClaims{Audience: jwt.ClaimStrings{audience}, Subject: subject.String()}
	if lifetime != NoExpiry {
		claims.ExpiresAt = jwt.NewNumericDate(s.clock.Now().Add(lifetime))
	}
	signed, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	if err != nil {
		return "", fmt.Errorf("sign %s token: %w", audience, err)
	}
	return signed, nil
}

// VerifyToken returns the token's subject, or apierror.ErrUnauthorized.
func (s *Signer) VerifyToken(audience, signed string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(signed, &claims, func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(audience),
		jwt.WithTimeFunc(s.clock.Now))
	if err != nil {
		return uuid.Nil, apierror.ErrUnauthorized
	}
	subject, err := uuid.Parse(claims.Subject)
	if err != nil {
		return uuid.Nil, apierror.ErrUnauthorized
	}
	return subject, nil
}
