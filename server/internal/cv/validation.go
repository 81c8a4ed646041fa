package cv

import (
	"fmt"
	"net/mail"
	"net/url"
	"strings"
	"unicode"
	"unicode/utf8"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/problem"
)

const maxEntryLength = 2000

// validateContent checks the rules that the schema cannot express.
func validateContent(cv *CV) error {
	if email := cv.Identity.Email; email != "" {
		if address, err := mail.ParseAddress(email); err != nil || address.Address != email {
			return problem.NewFieldError("identity.email", "invalidEmail", "email must be an e-mail address or empty")
		}
	}
	for index, link := range cv.Identity.Links {
		if resolveLink(link) == "" {
			return problem.NewFieldError(fmt.Sprintf("identity.links.%d", index), "invalidLink", "a link must be an http or https address")
		}
	}
	seenTypes := map[api.CvSectionType]bool{}
	for sectionIndex, section := range cv.Sections {
		if seenTypes[section.Type] {
			return problem.NewFieldError(fmt.Sprintf("sections.%d.type", sectionIndex), "duplicateSection", fmt.Sprintf("section type %s appears twice", section.Type))
		}
		seenTypes[section.Type] = true
		for itemIndex, item := range section.Items {
			if code, detail := findItemError(section.Type, item); code != "" {
				return problem.NewFieldError(fmt.Sprintf("sections.%d.items.%d", sectionIndex, itemIndex), code, detail)
			}
		}
	}
	return nil
}

func findItemError(sectionType api.CvSectionType, item api.CvItem) (code, detail string) {
	hasDatedFields := item.Organization != "" || item.City != "" || item.StartDate != "" || item.EndDate != "" || item.IsCurrent
	hasLanguageFields := item.Level != nil || item.EstimatedToeicScore != nil || item.OfficialToeic != nil
	switch {
	case utf8.RuneCountInString(item.Title+item.Organization+item.City+item.Description) > maxEntryLength:
		return "entryTooLong", fmt.Sprintf("the texts of an entry must total at most %d characters", maxEntryLength)
	case hasDatedFields && !isDated(sectionType), hasLanguageFields && sectionType != api.CvSectionTypeLanguages:
		return "unexpectedField", fmt.Sprintf("the entry has a field that section type %s does not print", sectionType)
	case item.IsCurrent && item.EndDate != "":
		return "invalidPeriod", "an entry with isCurrent must have no endDate"
	case item.EndDate != "" && item.EndDate < item.StartDate && !strings.HasPrefix(item.StartDate, item.EndDate):
		return "invalidPeriod", "endDate must not precede startDate"
	default:
		return "", ""
	}
}

func isDated(sectionType api.CvSectionType) bool {
	return sectionType == api.CvSectionTypeEducation || sectionType == api.CvSectionTypeExperience
}

// resolveLink returns the http or https URL that link opens, or "" if it is not a web address.
func resolveLink(link string) string {
	if !strings.Contains(link, "://") {
		link = "https://" + link
	}
	parsed, err := url.Parse(link)
	if err != nil || strings.ContainsFunc(link, unicode.IsSpace) {
		return ""
	}
	if (parsed.Scheme != "http" && parsed.Scheme != "https") || parsed.User != nil || !strings.Contains(parsed.Hostname(), ".") {
		return ""
	}
	return parsed.String()
}
