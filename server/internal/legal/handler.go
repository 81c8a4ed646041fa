package legal

import (
	"context"
	_ "embed"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/webpage"
)

//go:embed document.html
var documentSource string

var documentTemplate = webpage.MustParse(documentSource)

// Handler serves the legal documents and the operator's details.
type Handler struct {
	Operator Operator
}

// GetOperator returns the operator's name and contact details.
func (h *Handler) GetOperator(context.Context, api.GetOperatorRequestObject) (api.GetOperatorResponseObject, error) {
	return api.GetOperator200JSONResponse{Name: h.Operator.Name, PostalAddress: h.Operator.PostalAddress, ContactEmail: h.Operator.ContactEmail}, nil
}

// GetLegalDocument returns a document for the app to draw.
func (h *Handler) GetLegalDocument(ctx context.Context, request api.GetLegalDocumentRequestObject) (api.GetLegalDocumentResponseObject, error) {
	document, err := loadDocument(request.Document, webpage.SelectLanguage(ctx, request.Params.Language), h.Operator)
	return api.GetLegalDocument200JSONResponse(document), err
}

// GetTermsPage serves the terms of use as HTML.
func (h *Handler) GetTermsPage(ctx context.Context, request api.GetTermsPageRequestObject) (api.GetTermsPageResponseObject, error) {
	page, err := h.renderDocument(api.LegalDocumentNameTerms, webpage.SelectLanguage(ctx, request.Params.Language))
	return api.GetTermsPage200TextHTMLResponse{WebPageTextHTMLResponse: page}, err
}

// GetPrivacyPage serves the privacy policy as HTML.
func (h *Handler) GetPrivacyPage(ctx context.Context, request api.GetPrivacyPageRequestObject) (api.GetPrivacyPageResponseObject, error) {
	page, err := h.renderDocument(api.LegalDocumentNamePrivacy, webpage.SelectLanguage(ctx, request.Params.Language))
	return api.GetPrivacyPage200TextHTMLResponse{WebPageTextHTMLResponse: page}, err
}

func (h *Handler) renderDocument(name api.LegalDocumentName, language api.Language) (api.WebPageTextHTMLResponse, error) {
	document, err := loadDocument(name, language, h.Operator)
	if err != nil {
		return api.WebPageTextHTMLResponse{}, err
	}
	return webpage.Render(documentTemplate, webpage.Page{Language: language, Title: document.Title, Content: document})
}
