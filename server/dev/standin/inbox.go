package standin

import (
	"fmt"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

// Message is a received e-mail.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Inbox is an SMTP server that keeps what it receives in memory.
type Inbox struct {
	Address string

	server   *smtp.Server
	mutex    sync.Mutex
	messages []Message
}

// StartInbox listens on a free loopback port.
func StartInbox() (*Inbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0") //nolint:noctx // A loopback listen does not block.
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	inbox := &Inbox{Address: listener.Addr().String()}
	inbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &inboxSession{inbox: inbox}, nil
	}))
	go func() { _ = inbox.server.Serve(listener) }()
	return inbox, nil
}

// Close stops the server.
func (i *Inbox) Close() {
	_ = i.server.Close()
}

// ListMessages returns the messages sent to recipient, or all of them for "", newest first.
func (i *Inbox) ListMessages(recipient string) []Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	matches := []Message{}
	for index := len(i.messages) - 1; index >= 0; index-- {
		if recipient == "" || strings.EqualFold(i.messages[index].To, recipient) {
			matches = append(matches, i.messages[index])
		}
	}
	return matches
}

type inboxSession struct {
	inbox     *Inbox
	recipient string
}

func (s *inboxSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *inboxSession) Reset()                               {}
func (s *inboxSession) Logout() error                        { return nil }

func (s *inboxSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *inboxSession) Data(content io.Reader) error {
	message, err := netmail.ReadMessage(content)
	if err != nil {
		return fmt.Errorf("parse message: %w", err)
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return fmt.Errorf("decode subject: %w", err)
	}
	text, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return fmt.Errorf("decode body: %w", err)
	}
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	s.inbox.messages = append(s.inbox.messages, Message{To: s.recipient, Subject: subject, Text: string(text)})
	return nil
}
