// Package mail sends plain-text e-mail over SMTP.
package mail

import (
	"context"
	"crypto/tls"
	"fmt"
	"io"
	"net"
	"net/smtp"
	"time"

	"gopkg.in/gomail.v2"
)

const sendTimeout = 10 * time.Second

// Config describes the SMTP server. Any host but loopback must offer STARTTLS.
type Config struct {
	Address  string `env:"SMTP_ADDRESS,notEmpty"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// Message is one e-mail.
type Message struct {
	To      string
	Subject string
	Text    string
}

// Sender delivers messages.
type Sender struct {
	Config Config
}

// Send delivers message within sendTimeout.
func (s *Sender) Send(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	composed := gomail.NewMessage()
	composed.SetHeader("From", s.Config.From)
	composed.SetAddressHeader("To", message.To, "")
	composed.SetHeader("Subject", message.Subject)
	composed.SetBody("text/plain", message.Text)
	// gomail's own dialer has no deadline after connecting, and treats TLS as optional.
	return gomail.Send(gomail.SendFunc(func(from string, _ []string, content io.WriterTo) error {
		return s.deliver(ctx, from, message.To, content)
	}), composed)
}

func (s *Sender) deliver(ctx context.Context, from, to string, content io.WriterTo) error {
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", s.Config.Address)
	if err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	defer func() { _ = connection.Close() }()
	deadline, _ := ctx.Deadline()
	if err := connection.SetDeadline(deadline); err != nil {
		return fmt.Errorf("set SMTP deadline: %w", err)
	}
	client, err := s.openSession(connection)
	if err != nil {
		return err
	}
	if err := client.Mail(from); err != nil {
		return fmt.Errorf("send MAIL command: %w", err)
	}
	if err := client.Rcpt(to); err != nil {
		return fmt.Errorf("send RCPT command: %w", err)
	}
	writer, err := client.Data()
	if err != nil {
		return fmt.Errorf("send DATA command: %w", err)
	}
	if _, err := content.WriteTo(writer); err != nil {
		return fmt.Errorf("write message: %w", err)
	}
	if err := writer.Close(); err != nil {
		return fmt.Errorf("end message: %w", err)
	}
	_ = client.Quit() // The server has accepted the message; a failed QUIT must not cause a resend.
	return nil
}

func (s *Sender) openSession(connection net.Conn) (*smtp.Client, error) {
	host, _, err := net.SplitHostPort(s.Config.Address)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_ADDRESS %q: %w", s.Config.Address, err)
	}
	client, err := smtp.NewClient(connection, host)
	if err != nil {
		return nil, fmt.Errorf("read SMTP greeting: %w", err)
	}
	if host != "localhost" && !net.ParseIP(host).IsLoopback() {
		if err := client.StartTLS(&tls.Config{ServerName: host, MinVersion: tls.VersionTLS12}); err != nil {
			return nil, fmt.Errorf("start TLS with %s: %w", host, err)
		}
	}
	if s.Config.Username != "" {
		if err := client.Auth(smtp.PlainAuth("", s.Config.Username, s.Config.Password, host)); err != nil {
			return nil, fmt.Errorf("authenticate with %s: %w", host, err)
		}
	}
	return client, nil
}
