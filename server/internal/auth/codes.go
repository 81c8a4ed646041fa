package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/http"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/mail"
	"jalon.app/server/internal/problem"
)

const codeLifetime = 10 * time.Minute

var (
	errWrongCode       = problem.New(http.StatusUnauthorized, "wrongCode", "code is wrong, used or expired")
	errMailUnavailable = problem.New(http.StatusServiceUnavailable, "mailUnavailable", "the code could not be mailed")
)

type signInCode struct {
	ID        uuid.UUID
	Email     string
	CodeHash  []byte
	Language  api.Language
	ClientIP  string
	CreatedAt time.Time
	UsedAt    *time.Time
}

// Codes mails and checks the six-digit codes that prove ownership of an address.
type Codes struct {
	DB         *database.DB
	Now        calendar.Clock
	Mail       *mail.Sender
	BcryptCost int
}

// Send mails a new code to a normalized email. Earlier codes stay valid.
func (c *Codes) Send(ctx context.Context, email, clientIP string, language api.Language) error {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("draw code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	record := signInCode{ID: database.NewID(), Email: email, Language: language, ClientIP: clientIP, CreatedAt: c.Now()}
	err = c.DB.Transaction(ctx, func(ctx context.Context) error {
		if err := c.DB.Lock(ctx, "code:"+email); err != nil {
			return err
		}
		if err := c.checkRequestLimits(ctx, email, clientIP); err != nil {
			return err
		}
		if record.CodeHash, err = bcrypt.GenerateFromPassword([]byte(code), c.BcryptCost); err != nil {
			return fmt.Errorf("hash code: %w", err)
		}
		return c.DB.With(ctx).Create(&record).Error
	})
	if err != nil {
		return err
	}
	if err := c.Mail.Send(ctx, composeCodeMessage(email, code, language)); err != nil {
		// A code that was never mailed must not count toward the request limit.
		return errors.Join(errMailUnavailable, err, c.DB.With(context.WithoutCancel(ctx)).Delete(&record).Error)
	}
	return nil
}

// Redeem uses up code and returns the language in which it was requested.
// Call it outside a transaction: a wrong code must stay counted.
func (c *Codes) Redeem(ctx context.Context, email, clientIP, code string) (api.Language, error) {
	var match *signInCode
	var refusal error
	err := c.DB.Transaction(ctx, func(ctx context.Context) error {
		if err := c.DB.Lock(ctx, "code:"+email); err != nil {
			return err
		}
		failures, err := c.loadFailures(ctx, email)
		if err != nil {
			return err
		}
		if err := failures.checkLockout(clientIP, c.Now()); err != nil {
			return err
		}
		if match, err = c.findMatchingCode(ctx, email, code); err != nil {
			return err
		}
		if match != nil {
			return c.DB.With(ctx).Model(match).Update("used_at", c.Now()).Error
		}
		failure := codeFailure{Email: email, ClientIP: clientIP, CreatedAt: c.Now()}
		refusal = append(codeFailures{failure}, failures...).getRefusal(clientIP, failure.CreatedAt)
		return c.DB.With(ctx).Create(&failure).Error
	})
	if err != nil {
		return "", err
	}
	if match == nil {
		return "", refusal
	}
	return match.Language, nil
}

func (c *Codes) findMatchingCode(ctx context.Context, email, code string) (*signInCode, error) {
	var candidates []signInCode
	err := c.DB.With(ctx).Order("created_at DESC").
		Find(&candidates, "email = ? AND used_at IS NULL AND created_at > ?", email, c.Now().Add(-codeLifetime)).Error
	if err != nil {
		return nil, fmt.Errorf("load sign-in codes: %w", err)
	}
	for _, candidate := range candidates {
		if bcrypt.CompareHashAndPassword(candidate.CodeHash, []byte(code)) == nil {
			return &candidate, nil
		}
	}
	return nil, nil
}

func composeCodeMessage(email, code string, language api.Language) mail.Message {
	if language == api.LanguageEn {
		return mail.Message{
			To:      email,
			Subject: code + " is your Jalon code",
			Text:    "Your Jalon code is " + code + ".\n\nIt is valid for 10 minutes. Do not share it.\nIf you did not ask for it, you can ignore this e-mail.\n",
		}
	}
	return mail.Message{
		To:      email,
		Subject: code + " est ton code Jalon",
		Text:    "Ton code Jalon est " + code + ".\n\nIl reste valable 10 minutes. Ne le partage pas.\nSi tu n’as rien demandé, tu peux ignorer cet e-mail.\n",
	}
}
