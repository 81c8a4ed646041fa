package auth

import (
	"context"
	"strings"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/pagination"
)

// CreatePasskeyChallenge starts a sign-in with any passkey of this relying party.
func (h *Handler) CreatePasskeyChallenge(ctx context.Context, _ api.CreatePasskeyChallengeRequestObject) (api.CreatePasskeyChallengeResponseObject, error) {
	challenge, err := h.Passkeys.beginSignIn(ctx)
	return api.CreatePasskeyChallenge200JSONResponse(challenge), err
}

// VerifyPasskey exchanges an assertion for a session.
func (h *Handler) VerifyPasskey(ctx context.Context, request api.VerifyPasskeyRequestObject) (api.VerifyPasskeyResponseObject, error) {
	user, err := h.Passkeys.finishSignIn(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	opened, err := h.openSession(ctx, user)
	return api.VerifyPasskey200JSONResponse(opened), err
}

// CreatePasskeyRegistrationChallenge starts the creation of a passkey for the caller.
func (h *Handler) CreatePasskeyRegistrationChallenge(ctx context.Context, _ api.CreatePasskeyRegistrationChallengeRequestObject) (api.CreatePasskeyRegistrationChallengeResponseObject, error) {
	challenge, err := h.Passkeys.beginRegistration(ctx, account.GetCaller(ctx))
	return api.CreatePasskeyRegistrationChallenge200JSONResponse(challenge), err
}

// RegisterPasskey stores the caller's new passkey.
func (h *Handler) RegisterPasskey(ctx context.Context, request api.RegisterPasskeyRequestObject) (api.RegisterPasskeyResponseObject, error) {
	name := ""
	if request.Body.Name != nil {
		name = strings.TrimSpace(*request.Body.Name)
	}
	created, err := h.Passkeys.finishRegistration(ctx, account.GetCaller(ctx), *request.Body, name)
	return api.RegisterPasskey201JSONResponse(created.toAPI()), err
}

// ListPasskeys returns the caller's passkeys.
func (h *Handler) ListPasskeys(ctx context.Context, _ api.ListPasskeysRequestObject) (api.ListPasskeysResponseObject, error) {
	stored, err := h.Passkeys.listForUser(ctx, account.GetCaller(ctx).ID)
	return api.ListPasskeys200JSONResponse{Items: pagination.MapItems(stored, passkey.toAPI)}, err
}

// DeletePasskey removes one of the caller's passkeys.
func (h *Handler) DeletePasskey(ctx context.Context, request api.DeletePasskeyRequestObject) (api.DeletePasskeyResponseObject, error) {
	return api.DeletePasskey204Response{}, h.Passkeys.deleteForUser(ctx, account.GetCaller(ctx).ID, request.ID)
}

// GetAppleAppSiteAssociation lets the iOS app use this domain's passkeys.
func (h *Handler) GetAppleAppSiteAssociation(context.Context, api.GetAppleAppSiteAssociationRequestObject) (api.GetAppleAppSiteAssociationResponseObject, error) {
	appIDs := []string{}
	if h.Config.AppleAppID != "" {
		appIDs = append(appIDs, h.Config.AppleAppID)
	}
	return api.GetAppleAppSiteAssociation200JSONResponse{"webcredentials": map[string]any{"apps": appIDs}}, nil
}

// GetAndroidAssetLinks lets the Android app use this domain's passkeys.
func (h *Handler) GetAndroidAssetLinks(context.Context, api.GetAndroidAssetLinksRequestObject) (api.GetAndroidAssetLinksResponseObject, error) {
	if len(h.Config.AndroidCertificateFingerprints) == 0 {
		return api.GetAndroidAssetLinks200JSONResponse{}, nil
	}
	return api.GetAndroidAssetLinks200JSONResponse{{
		"relation": []string{"delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"},
		"target": map[string]any{
			"namespace":                "android_app",
			"package_name":             h.Config.AndroidPackage,
			"sha256_cert_fingerprints": h.Config.AndroidCertificateFingerprints,
		},
	}}, nil
}
