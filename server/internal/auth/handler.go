package auth

import (
	"context"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/httpapi"
)

// Handler serves /auth, the user's passkeys and the domain association files.
type Handler struct {
	Config   Config
	Now      calendar.Clock
	Accounts *account.Service
	Sessions *Sessions
	Codes    *Codes
	Passkeys *Passkeys
}

// RequestCode mails a code. It never reads the account, so the answer does not reveal whether one exists.
func (h *Handler) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	email, err := account.NormalizeEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	language := api.LanguageFr
	if request.Body.Language != nil {
		language = *request.Body.Language
	}
	return api.RequestCode204Response{}, h.Codes.Send(ctx, email, httpapi.GetClientIP(ctx), language)
}

// VerifyCode exchanges a code for a session.
func (h *Handler) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	email, err := account.NormalizeEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	language, err := h.Codes.Redeem(ctx, email, httpapi.GetClientIP(ctx), request.Body.Code)
	if err != nil {
		return nil, err
	}
	user, err := h.Accounts.FindOrCreate(ctx, email, language)
	if err != nil {
		return nil, err
	}
	opened, err := h.openSession(ctx, user)
	return api.VerifyCode200JSONResponse(opened), err
}

// SignOut revokes the caller's session.
func (h *Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Sessions.Revoke(ctx, account.GetCaller(ctx).ID, httpapi.GetBearerToken(ctx))
}

func (h *Handler) openSession(ctx context.Context, user *account.User) (api.Session, error) {
	if err := user.CheckActive(); err != nil {
		return api.Session{}, err
	}
	if err := h.Accounts.RecordActivity(ctx, user, h.Now()); err != nil {
		return api.Session{}, err
	}
	token, err := h.Sessions.Create(ctx, user.ID)
	return api.Session{Token: token, User: user.ToAPI(h.Now())}, err
}
