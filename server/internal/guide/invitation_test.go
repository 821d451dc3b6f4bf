package guide

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	relayUsername = "yamabiko"
	relayPassword = "relay-password"
)

// relay is a loopback SMTP server that offers AUTH on every connection, so that only the client protects the password.
type relay struct {
	settings MailSettings

	mutex    sync.Mutex
	commands []relayCommand
}

type relayCommand struct {
	name        string
	isEncrypted bool
}

// startRelay starts a relay whose tlsMode is a value of SMTP_TLS. Its settings name that mode and trust its certificate.
func startRelay(t *testing.T, tlsMode string) *relay {
	t.Helper()
	t.Parallel()
	// httptest has a certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	tlsConfig := &tls.Config{Certificates: certificateSource.TLS.Certificates}
	rootCAs := x509.NewCertPool()
	rootCAs.AddCert(certificateSource.Certificate())

	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	r := &relay{settings: MailSettings{
		Host:     "127.0.0.1",
		Port:     listener.Addr().(*net.TCPAddr).Port,
		TLS:      tlsMode,
		Username: relayUsername,
		Password: relayPassword,
		From:     "guides@yamabiko.test",
		rootCAs:  rootCAs,
	}}
	server := smtp.NewServer(smtp.BackendFunc(func(conn *smtp.Conn) (smtp.Session, error) {
		return &relaySession{relay: r, conn: conn}, nil
	}))
	server.AllowInsecureAuth = true
	switch tlsMode {
	case "starttls":
		server.TLSConfig = tlsConfig
	case "implicit":
		listener = tls.NewListener(listener, tlsConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return r
}

func (r *relay) sendMail(t *testing.T) error {
	t.Helper()
	require.NoError(t, r.settings.Validate())
	return (&Accounts{Mail: r.settings}).sendMail(t.Context(), "guide@tours.test", "body")
}

func (r *relay) listCommands() []relayCommand {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.commands)
}

// relaySession implements smtp.AuthSession.
type relaySession struct {
	relay *relay
	conn  *smtp.Conn
}

func (s *relaySession) recordCommand(name string) {
	_, isEncrypted := s.conn.TLSConnectionState()
	s.relay.mutex.Lock()
	defer s.relay.mutex.Unlock()
	s.relay.commands = append(s.relay.commands, relayCommand{name: name, isEncrypted: isEncrypted})
}

func (s *relaySession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *relaySession) Auth(string) (sasl.Server, error) {
	s.recordCommand("AUTH")
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != relayUsername || password != relayPassword {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *relaySession) Data(io.Reader) error {
	s.recordCommand("DATA")
	return nil
}

func (s *relaySession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *relaySession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (s *relaySession) Reset()                               {}
func (s *relaySession) Logout() error                        { return nil }

func TestMailIsAuthenticatedAndSentOverTLS(t *testing.T) {
	for _, tlsMode := range []string{"starttls", "implicit"} {
		t.Run(tlsMode, func(t *testing.T) {
			r := startRelay(t, tlsMode)

			require.NoError(t, r.sendMail(t))

			assert.Equal(t, []relayCommand{{"AUTH", true}, {"DATA", true}}, r.listCommands())
		})
	}
}

func TestServerWithAnUntrustedCertificateReceivesNoCredentials(t *testing.T) {
	for _, tlsMode := range []string{"starttls", "implicit"} {
		t.Run(tlsMode, func(t *testing.T) {
			r := startRelay(t, tlsMode)
			r.settings.rootCAs = x509.NewCertPool()

			require.ErrorAs(t, r.sendMail(t), new(*tls.CertificateVerificationError))

			assert.Empty(t, r.listCommands())
		})
	}
}

func TestServerWithoutStartTLSReceivesNoCredentials(t *testing.T) {
	r := startRelay(t, "none")
	r.settings.TLS = "starttls"

	require.ErrorContains(t, r.sendMail(t), "does not support STARTTLS")

	assert.Empty(t, r.listCommands())
}

func TestWrongPasswordSendsNoMailAndIsNotInTheError(t *testing.T) {
	r := startRelay(t, "starttls")
	r.settings.Password = "wrong-password"

	err := r.sendMail(t)

	require.ErrorContains(t, err, "SMTP AUTH failed")
	assert.NotContains(t, err.Error(), "wrong-password")
	assert.Equal(t, []relayCommand{{"AUTH", true}}, r.listCommands())
}

func TestUsernameWithoutTLSIsInvalid(t *testing.T) {
	settings := MailSettings{Host: "127.0.0.1", Port: 25, TLS: "none", Username: relayUsername, From: "guides@yamabiko.test"}

	assert.ErrorContains(t, settings.Validate(), "SMTP_USERNAME requires SMTP_TLS")
}
