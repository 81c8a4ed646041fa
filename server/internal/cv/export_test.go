package cv

import (
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/cv/pdf"
)

// RenderContent draws content without a database.
func RenderContent(content api.CvContent) (pdf.Result, error) {
	cv := &CV{Language: content.Language, Identity: content.Identity, Sections: content.Sections}
	return pdf.Render(buildDocument(cv), getTemplate(content.TemplateID))
}
