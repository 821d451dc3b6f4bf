package guidetest

import (
	"errors"
	"io"
	"log/slog"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"regexp"
	"sync/atomic"

	"github.com/emersion/go-smtp"

	"yamabiko/server/internal/guide"
)

var signInTokenPattern = regexp.MustCompile(`[A-Z2-7]{4}(-[A-Z2-7]{4}){4}`)

// Invitation is a received mail.
type Invitation struct {
	Recipient   string
	Body        string
	SignInToken string
}

// MailSink is an SMTP server that delivers nothing.
type MailSink struct {
	Settings guide.MailSettings
	// IsDown makes the server refuse every mail with a temporary failure.
	IsDown atomic.Bool
	// ClosesBeforeQuit makes the server close the connection once it has accepted a mail.
	ClosesBeforeQuit atomic.Bool

	receive  func(Invitation)
	listener net.Listener
}

// StartMailSink starts a MailSink that calls receive for each mail, on the connection's goroutine.
func StartMailSink(receive func(Invitation)) (*MailSink, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	sink := &MailSink{receive: receive, listener: listener, Settings: guide.MailSettings{
		Host: "127.0.0.1",
		Port: listener.Addr().(*net.TCPAddr).Port,
		TLS:  "none",
		From: "Yamabiko <guides@yamabiko.test>",
	}}
	server := smtp.NewServer(smtp.BackendFunc(func(conn *smtp.Conn) (smtp.Session, error) {
		return &mailSession{sink: sink, conn: conn.Conn()}, nil
	}))
	go func() {
		if err := server.Serve(listener); !errors.Is(err, net.ErrClosed) {
			slog.Error("serve mail sink", "error", err)
		}
	}()
	return sink, nil
}

// Close stops accepting connections.
func (s *MailSink) Close() {
	s.listener.Close()
}

// mailSession implements smtp.Session.
type mailSession struct {
	sink      *MailSink
	conn      net.Conn
	recipient string
}

func (s *mailSession) Mail(string, *smtp.MailOptions) error {
	return nil
}

func (s *mailSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.sink.IsDown.Load() {
		return &smtp.SMTPError{Code: 451, Message: "mail sink is down"}
	}
	s.recipient = recipient
	return nil
}

func (s *mailSession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.sink.receive(Invitation{Recipient: s.recipient, Body: string(body), SignInToken: string(signInTokenPattern.Find(body))})
	return nil
}

// Reset runs after the reply to DATA.
func (s *mailSession) Reset() {
	if s.recipient != "" && s.sink.ClosesBeforeQuit.Load() {
		s.conn.Close()
	}
}

func (s *mailSession) Logout() error { return nil }
