package cv

import (
	"cmp"
	"net/url"
	"regexp"
	"slices"
	"strings"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/cv/pdf"
)

var (
	// bulletMarker matches a marker that the user typed or pasted. A dash needs a space, unlike the sign of "-15 %".
	bulletMarker = regexp.MustCompile(`^([•●▪◦·\x{F0B7}\x{F0A7}]\s*|[-–—*]\s+)`)
	linkPrefix   = regexp.MustCompile(`(?i)^https?://(www\.)?`)
	phoneNumber  = regexp.MustCompile(`^\+?\d{4,15}$`)
)

func getTemplate(templateID api.CvTemplateID) *pdf.Template {
	switch templateID {
	case api.CvTemplateIDClassic:
		return &pdf.Classic
	case api.CvTemplateIDCompact:
		return &pdf.Compact
	default:
		return &pdf.Modern
	}
}

// buildDocument returns the text of cv in reading order, without its empty sections.
func buildDocument(cv *CV) pdf.Document {
	locale := locales[cv.Language]
	name := strings.TrimSpace(cv.Identity.FullName)
	document := pdf.Document{
		Title: "CV – " + name, Name: name, Headline: cv.Identity.Headline,
		Contacts: buildContacts(cv.Identity), CreatedAt: cv.UpdatedAt,
	}
	if paragraphs := splitLines(cv.Identity.Summary); len(paragraphs) > 0 {
		summary := pdf.Section{Heading: locale.summaryHeading}
		for _, paragraph := range paragraphs {
			summary.Paragraphs = append(summary.Paragraphs, pdf.Paragraph{Text: paragraph})
		}
		document.Sections = append(document.Sections, summary)
	}
	for _, section := range cv.Sections {
		if len(section.Items) > 0 {
			document.Sections = append(document.Sections, buildSection(section, locale))
		}
	}
	return document
}

func buildContacts(identity api.CvIdentity) []pdf.Contact {
	phone := pdf.Contact{Text: identity.Phone}
	if number := strings.NewReplacer("(0)", "", " ", "", ".", "", "-", "", "(", "", ")", "").Replace(identity.Phone); phoneNumber.MatchString(number) {
		phone.URL = "tel:" + number
	}
	contacts := []pdf.Contact{{Text: identity.City}, phone, {Text: identity.Email, URL: "mailto:" + url.PathEscape(identity.Email)}}
	for _, link := range identity.Links {
		contacts = append(contacts, pdf.Contact{Text: strings.TrimSuffix(linkPrefix.ReplaceAllString(link, ""), "/"), URL: resolveLink(link)})
	}
	return contacts
}

func buildSection(section api.CvSection, locale locale) pdf.Section {
	built := pdf.Section{Heading: locale.headings[section.Type]}
	if isDated(section.Type) {
		for _, item := range slices.SortedStableFunc(slices.Values(section.Items), compareNewestFirst) {
			built.Entries = append(built.Entries, pdf.Entry{
				Title: item.Title, Subtitle: joinNonEmpty(item.Organization, item.City),
				Period: locale.formatPeriod(item), Bullets: splitLines(item.Description),
			})
		}
		return built
	}
	var bareTitles []string
	for _, item := range section.Items {
		if details := locale.formatDetails(item); details != "" {
			built.Paragraphs = append(built.Paragraphs, pdf.Paragraph{Label: strings.TrimSpace(item.Title) + locale.colon, Text: details})
		} else {
			bareTitles = append(bareTitles, item.Title)
		}
	}
	if len(bareTitles) > 0 {
		built.Paragraphs = append(built.Paragraphs, pdf.Paragraph{Text: joinNonEmpty(bareTitles...)})
	}
	return built
}

// compareNewestFirst puts ongoing entries first, then sorts by end and by start. Undated entries come last.
func compareNewestFirst(first, second api.CvItem) int {
	return cmp.Or(cmp.Compare(getEndKey(second), getEndKey(first)), cmp.Compare(second.StartDate, first.StartDate))
}

func getEndKey(item api.CvItem) string {
	if item.IsCurrent {
		return "9999"
	}
	return cmp.Or(item.EndDate, item.StartDate)
}

// splitLines returns the non-blank lines of text, without their bullet markers.
func splitLines(text string) []string {
	var lines []string
	for line := range strings.FieldsFuncSeq(text, func(character rune) bool { return strings.ContainsRune("\n\r\u2028\u2029", character) }) {
		line = strings.TrimSpace(line)
		if line = line[len(bulletMarker.FindString(line)):]; line != "" {
			lines = append(lines, line)
		}
	}
	return lines
}

func joinNonEmpty(parts ...string) string {
	var kept []string
	for _, part := range parts {
		if part = strings.TrimSpace(part); part != "" {
			kept = append(kept, part)
		}
	}
	return strings.Join(kept, ", ")
}
