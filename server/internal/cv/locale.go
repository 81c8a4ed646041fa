package cv

import (
	"fmt"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"jalon.app/server/internal/api"
)

// locale holds the text that a CV prints in one language.
type locale struct {
	summaryHeading       string
	headings             map[api.CvSectionType]string
	months               [12]string
	colon                string
	sinceFormat          string
	ongoing              string
	nativeLevel          string
	estimatedScoreFormat string
}

var locales = map[api.Language]locale{
	api.LanguageFr: {
		summaryHeading: "Profil",
		headings: map[api.CvSectionType]string{
			api.CvSectionTypeEducation:  "Formation",
			api.CvSectionTypeExperience: "Expérience",
			api.CvSectionTypeSkills:     "Compétences",
			api.CvSectionTypeLanguages:  "Langues",
			api.CvSectionTypeInterests:  "Centres d’intérêt",
		},
		months:               [12]string{"janv.", "févr.", "mars", "avril", "mai", "juin", "juillet", "août", "sept.", "oct.", "nov.", "déc."},
		colon:                " :",
		sinceFormat:          "Depuis %s",
		ongoing:              "En cours",
		nativeLevel:          "langue maternelle",
		estimatedScoreFormat: "score TOEIC estimé à %d en examen blanc",
	},
	api.LanguageEn: {
		summaryHeading: "Profile",
		headings: map[api.CvSectionType]string{
			api.CvSectionTypeEducation:  "Education",
			api.CvSectionTypeExperience: "Experience",
			api.CvSectionTypeSkills:     "Skills",
			api.CvSectionTypeLanguages:  "Languages",
			api.CvSectionTypeInterests:  "Interests",
		},
		months:               [12]string{"Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"},
		colon:                ":",
		sinceFormat:          "%s – present",
		ongoing:              "Ongoing",
		nativeLevel:          "native",
		estimatedScoreFormat: "TOEIC practice test estimate of %d",
	},
}

// formatDate formats "2026" or "2026-04", the two forms that the schema admits.
func (l locale) formatDate(date string) string {
	year, month, hasMonth := strings.Cut(date, "-")
	if !hasMonth {
		return year
	}
	monthNumber, _ := strconv.Atoi(month)
	return l.months[monthNumber-1] + " " + year
}

func (l locale) formatPeriod(item api.CvItem) string {
	start, end := l.formatDate(item.StartDate), l.formatDate(item.EndDate)
	startYear, _, hasStartMonth := strings.Cut(item.StartDate, "-")
	switch {
	case item.IsCurrent && start == "":
		return l.ongoing
	case item.IsCurrent:
		return fmt.Sprintf(l.sinceFormat, start)
	case start == "" || start == end:
		return capitalize(end)
	case end == "":
		return capitalize(start)
	case hasStartMonth && strings.HasPrefix(item.EndDate, startYear):
		return capitalize(strings.TrimSuffix(start, " "+startYear) + " – " + end)
	default:
		return capitalize(start + " – " + end)
	}
}

// formatDetails returns what follows the title of a skill, a language or an interest.
func (l locale) formatDetails(item api.CvItem) string {
	var details []string
	if item.Level != nil && *item.Level == api.CvLanguageLevelNative {
		details = append(details, l.nativeLevel)
	} else if item.Level != nil {
		details = append(details, string(*item.Level))
	}
	if official := item.OfficialToeic; official != nil {
		details = append(details, fmt.Sprintf("TOEIC %d (%s)", official.Score, l.formatDate(official.Date)))
	}
	if item.EstimatedToeicScore != nil {
		details = append(details, fmt.Sprintf(l.estimatedScoreFormat, *item.EstimatedToeicScore))
	}
	return joinNonEmpty(append(details, splitLines(item.Description)...)...)
}

func capitalize(text string) string {
	first, size := utf8.DecodeRuneInString(text)
	if size == 0 {
		return text
	}
	return string(unicode.ToUpper(first)) + text[size:]
}
