// Package cv stores CVs and turns them into documents for the pdf package to draw.
package cv

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/media"
)

// CV is a row of cvs.
type CV struct {
	ID            uuid.UUID
	UserID        uuid.UUID
	Title         string
	TemplateID    api.CvTemplateID
	Language      api.Language
	Identity      api.CvIdentity  `gorm:"serializer:json"`
	Sections      []api.CvSection `gorm:"serializer:json"`
	PhotoID       *uuid.UUID
	Version       int
	EditSessionID *uuid.UUID
	UpdatedAt     time.Time `gorm:"autoUpdateTime:false"`
}

// TableName fixes the plural of the initialism.
func (CV) TableName() string { return "cvs" }

func (c *CV) getItems(sectionType api.CvSectionType) []api.CvItem {
	for _, section := range c.Sections {
		if section.Type == sectionType {
			return section.Items
		}
	}
	return nil
}

// findMissingSection returns the section that blocks the export, or "".
func (c *CV) findMissingSection() string {
	switch {
	case strings.TrimSpace(c.Identity.FullName) == "" || c.Identity.Email == "":
		return "identity"
	case len(c.getItems(api.CvSectionTypeEducation)) == 0:
		return "education"
	default:
		return ""
	}
}

// acceptsSave reports whether a save builds on the stored content, and so overwrites no other edit.
func (c *CV) acceptsSave(baseVersion int, editSessionID *uuid.UUID) bool {
	isSameSession := editSessionID != nil && c.EditSessionID != nil && *editSessionID == *c.EditSessionID
	return baseVersion == c.Version || isSameSession
}

// ToAPI returns the CV as the API serves it.
func (c *CV) ToAPI() api.Cv {
	response := api.Cv{
		ID: c.ID, Title: c.Title, TemplateID: c.TemplateID, Language: c.Language,
		Identity: c.Identity, Sections: c.Sections, Version: c.Version, UpdatedAt: c.UpdatedAt,
	}
	if c.PhotoID != nil {
		response.PhotoURL = new(media.GetURL(*c.PhotoID))
	}
	if c.findMissingSection() == "" {
		response.PdfURL = new("/cvs/" + c.ID.String() + "/pdf")
	}
	return response
}
