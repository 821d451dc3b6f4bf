package guide

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/wneessen/go-mail"
	"gorm.io/gorm"

	"yamabiko/server/internal/jobs"
)

// InvitationTask mails a sign-in token to the guide whose ID is its payload.
const InvitationTask jobs.Task[uuid.UUID] = "guide:invite"

const (
	mailTimeout       = 30 * time.Second
	invitationSubject = "Your Yamabiko guide sign-in code / ガイド用サインインコード"
	invitationBody    = `%[1]s has added you as a guide on Yamabiko.
%[1]s のガイドとして Yamabiko に登録されました。

    %[2]s

In the app, open Settings > Staff features > Guide Mode and enter this code.
It replaces any earlier code. Keep it to yourself: it signs anyone in as you.

アプリの「設定」>「スタッフ機能」>「ガイドモード」でこのコードを入力してください。
以前のコードは使えなくなります。ほかの人には教えないでください。
`
)

var (
	errMailNotConfigured = errors.New("SMTP_HOST is not set, so no sign-in token can be mailed")

	tlsOptions = map[string]mail.Option{
		"starttls": mail.WithTLSPolicy(mail.TLSMandatory),
		"implicit": mail.WithSSL(),
		"none":     mail.WithTLSPolicy(mail.NoTLS),
	}
)

// MailSettings names the SMTP server. Without Host, no guide can be issued.
type MailSettings struct {
	Host     string `env:"SMTP_HOST"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	TLS      string `env:"SMTP_TLS" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM"`

	// rootCAs verifies the server's certificate. Nil selects the system's roots.
	rootCAs *x509.CertPool
}

// Validate returns an error that names an invalid setting.
func (s MailSettings) Validate() error {
	if s.Host == "" {
		return nil
	}
	if tlsOptions[s.TLS] == nil {
		return fmt.Errorf("SMTP_TLS must be starttls, implicit or none, received %q", s.TLS)
	}
	if s.TLS == "none" && s.Username != "" {
		// go-mail would answer a CRAM-MD5, NTLM or SCRAM challenge, which exposes the password to offline guessing.
		return errors.New(`SMTP_USERNAME requires SMTP_TLS starttls or implicit, received "none"`)
	}
	if err := mail.NewMsg().From(s.From); err != nil {
		return fmt.Errorf("SMTP_FROM must be a mail address: %w", err)
	}
	if _, err := s.newClient(); err != nil {
		return fmt.Errorf("invalid SMTP_HOST or SMTP_PORT: %w", err)
	}
	return nil
}

func (s MailSettings) newClient() (*mail.Client, error) {
	options := []mail.Option{
		tlsOptions[s.TLS],
		mail.WithTLSConfig(&tls.Config{ServerName: s.Host, RootCAs: s.rootCAs, MinVersion: tls.VersionTLS12}),
		mail.WithPort(s.Port),
		mail.WithTimeout(mailTimeout),
	}
	if s.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(s.Username), mail.WithPassword(s.Password))
	}
	return mail.NewClient(s.Host, options...)
}

// SendInvitation handles InvitationTask. It generates the token itself, so the queue never holds one, and stores
// the hash last, so an earlier token stays valid while mail is down.
func (a *Accounts) SendInvitation(ctx context.Context, guideID uuid.UUID) error {
	var invited Guide
	err := selectActiveGuides(ctx, a.DB).Take(&invited, guideID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		// The guide was revoked while the task waited.
		return nil
	}
	if err != nil {
		return fmt.Errorf("find guide %s: %w", guideID, err)
	}
	signInToken := generateSignInToken()
	if err := a.sendMail(ctx, invited.Email, fmt.Sprintf(invitationBody, invited.Company.Name, signInToken)); err != nil {
		return fmt.Errorf("mail guide %s: %w", guideID, err)
	}
	return a.DB.WithContext(ctx).Model(&Guide{ID: guideID}).
		Updates(Guide{SignInTokenHash: hashSignInToken(signInToken), MailedAt: new(a.Clock.Now())}).Error
}

func (a *Accounts) sendMail(ctx context.Context, recipient, body string) error {
	if a.Mail.Host == "" {
		return errMailNotConfigured
	}
	message := mail.NewMsg()
	if err := errors.Join(message.From(a.Mail.From), message.To(recipient)); err != nil {
		return err
	}
	message.Subject(invitationSubject)
	message.SetBodyString(mail.TypeTextPlain, body)
	client, err := a.Mail.newClient()
	if err != nil {
		return err
	}
	err = client.DialAndSendWithContext(ctx, message)
	if message.IsDelivered() {
		// err is from RSET or QUIT. A retry would leave the guide with a mail whose token was never stored.
		return nil
	}
	if refusal, ok := errors.AsType[*mail.SendError](err); ok {
		// The text of a SendError holds the recipient's address, which must not be logged.
		return fmt.Errorf("%s: SMTP status %d", refusal.Reason, refusal.ErrorCode())
	}
	return err
}
