package cv

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
)

// ListSkills returns the distinct skills of the user's CVs: the comma-separated
// description of each skills entry, or its title if it has no description.
func (s *Service) ListSkills(ctx context.Context, userID uuid.UUID) ([]string, error) {
	cvs, err := s.List(ctx, userID)
	if err != nil {
		return nil, err
	}
	skills := []string{}
	isListed := map[string]bool{"": true}
	for _, cv := range cvs {
		for _, item := range cv.getItems(api.CvSectionTypeSkills) {
			for _, skill := range splitSkills(item) {
				skill = strings.TrimSpace(skill)
				if key := strings.ToLower(skill); !isListed[key] {
					isListed[key] = true
					skills = append(skills, skill)
				}
			}
		}
	}
	return skills, nil
}

func splitSkills(item api.CvItem) []string {
	text := item.Description
	if strings.TrimSpace(text) == "" {
		text = item.Title
	}
	return strings.FieldsFunc(text, func(character rune) bool { return strings.ContainsRune(",;\n", character) })
}
