package privacy

import (
	"context"
	_ "embed"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/httpapi"
	"jalon.app/server/internal/problem"
	"jalon.app/server/internal/webpage"
)

//go:embed deletion_page.html
var deletionSource string

var deletionTemplate = webpage.MustParse(deletionSource)

type deletionStep string

const (
	stepEmail     deletionStep = "email"
	stepCode      deletionStep = "code"
	stepClosed    deletionStep = "closed"
	stepNoAccount deletionStep = "noAccount"
)

type deletionForm struct {
	Step        deletionStep
	Email       string
	ErasesPosts bool
	Error       string
	Text        map[string]string
}

// GetDeletionPage serves the form that asks for an address.
func (s *Service) GetDeletionPage(ctx context.Context, request api.GetDeletionPageRequestObject) (api.GetDeletionPageResponseObject, error) {
	page, err := renderDeletionForm(deletionForm{Step: stepEmail}, webpage.SelectLanguage(ctx, request.Params.Language))
	return api.GetDeletionPage200TextHTMLResponse{WebPageTextHTMLResponse: page}, err
}

// SubmitDeletionPage advances the form by one step, or shows it again with the reason for a refusal.
func (s *Service) SubmitDeletionPage(ctx context.Context, request api.SubmitDeletionPageRequestObject) (api.SubmitDeletionPageResponseObject, error) {
	language := webpage.SelectLanguage(ctx, request.Params.Language)
	input := request.Body
	form := deletionForm{ErasesPosts: input.ErasePosts != nil && *input.ErasePosts}
	if input.Email != nil {
		form.Email = *input.Email
	}
	var err error
	if input.Code == nil {
		form.Step, err = s.sendDeletionCode(ctx, form.Email, language)
	} else {
		form.Step, err = s.confirmDeletion(ctx, form, strings.Join(strings.Fields(*input.Code), ""))
	}
	if refusal, isRefusal := errors.AsType[*problem.Error](err); isRefusal {
		form.Error = deletionTexts[language][refusal.Code]
	}
	if err != nil && form.Error == "" {
		return nil, err
	}
	page, err := renderDeletionForm(form, language)
	return api.SubmitDeletionPage200TextHTMLResponse{WebPageTextHTMLResponse: page}, err
}

// sendDeletionCode never reads the account, so the page does not reveal whether one exists.
func (s *Service) sendDeletionCode(ctx context.Context, address string, language api.Language) (deletionStep, error) {
	email, err := account.NormalizeEmail(address)
	if err != nil {
		return stepEmail, err
	}
	if err := s.Codes.Send(ctx, email, httpapi.GetClientIP(ctx), language); err != nil {
		return stepEmail, err
	}
	return stepCode, nil
}

func (s *Service) confirmDeletion(ctx context.Context, form deletionForm, code string) (deletionStep, error) {
	email, err := account.NormalizeEmail(form.Email)
	if err != nil {
		return stepEmail, err
	}
	if _, err := s.Codes.Redeem(ctx, email, httpapi.GetClientIP(ctx), code); err != nil {
		return stepCode, err
	}
	var userIDs []uuid.UUID
	if err := s.DB.With(ctx).Model(&account.User{}).Where("email = ?", email).Pluck("id", &userIDs).Error; err != nil {
		return stepCode, fmt.Errorf("load user by email: %w", err)
	}
	if len(userIDs) == 0 {
		return stepNoAccount, nil
	}
	return stepClosed, s.closeAccount(ctx, userIDs[0], form.ErasesPosts)
}

func renderDeletionForm(form deletionForm, language api.Language) (api.WebPageTextHTMLResponse, error) {
	form.Text = deletionTexts[language]
	return webpage.Render(deletionTemplate, webpage.Page{Language: language, Title: form.Text["title"], Content: form})
}
