package cv

import (
	"context"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"jalon.app/server/internal/cv/pdf"
	"jalon.app/server/internal/problem"
)

// maxNamedCharacterCount keeps the message readable when a whole text is in an unsupported script.
const maxNamedCharacterCount = 30

// Refusals to draw a CV.
var (
	ErrIncomplete = problem.New(http.StatusUnprocessableEntity, "cvIncomplete",
		"a CV needs a full name, an e-mail address and one education item")
	ErrUnsupportedCharacters = problem.New(http.StatusUnprocessableEntity, "cvUnsupportedCharacters",
		"the CV has characters that no bundled font covers")
)

// RenderPDF draws one of the user's CVs. It refuses with ErrIncomplete or ErrUnsupportedCharacters.
func (s *Service) RenderPDF(ctx context.Context, userID, cvID uuid.UUID) ([]byte, error) {
	cv, err := s.load(ctx, userID, cvID)
	if err != nil {
		return nil, err
	}
	return s.render(ctx, cv, false)
}

func (s *Service) render(ctx context.Context, cv *CV, omitUnsupportedCharacters bool) ([]byte, error) {
	if missingSection := cv.findMissingSection(); missingSection != "" {
		return nil, ErrIncomplete.WithParameters(map[string]any{"missingSection": missingSection})
	}
	template := getTemplate(cv.TemplateID)
	document := buildDocument(cv)
	if cv.PhotoID != nil && template.HasPhoto() {
		var err error
		if document.Photo, err = s.Media.ReadThumbnail(ctx, *cv.PhotoID); err != nil {
			return nil, err
		}
	}
	result, err := pdf.Render(document, template)
	if err != nil {
		return nil, err
	}
	if len(result.OmittedCharacters) > 0 && !omitUnsupportedCharacters {
		return nil, ErrUnsupportedCharacters.WithParameters(map[string]any{"characters": formatCharacters(result.OmittedCharacters)})
	}
	return result.Content, nil
}

func formatCharacters(characters []rune) string {
	var names []string
	for index, character := range characters {
		if index == maxNamedCharacterCount {
			names = append(names, "…")
			break
		}
		names = append(names, string(character))
	}
	return strings.Join(names, " ")
}
