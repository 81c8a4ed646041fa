// Package pdf lays a CV out on A4 pages and draws it. One engine serves every Template.
package pdf

import "time"

// Document is the text of a CV in reading order.
type Document struct {
	Title     string // Metadata only.
	CreatedAt time.Time
	Name      string
	Headline  string
	Contacts  []Contact
	Photo     []byte // An upright JPEG or PNG, or nil.
	Sections  []Section
}

// Contact is an item of the contact line, clickable if it has a URL.
type Contact struct {
	Text string
	URL  string
}

// Section is a heading followed by entries or paragraphs.
type Section struct {
	Heading    string
	Entries    []Entry
	Paragraphs []Paragraph
}

// Entry is a degree or a job.
type Entry struct {
	Title    string
	Subtitle string
	Period   string
	Bullets  []string
}

// Paragraph is running text after an optional bold label.
type Paragraph struct {
	Label string
	Text  string
}

// Result is a drawn document.
type Result struct {
	Content []byte
	// OmittedCharacters are the distinct characters that no bundled font covers, in reading order.
	OmittedCharacters []rune
}

// Render fits document on one page if it can, and otherwise continues on more pages.
func Render(document Document, template *Template) (Result, error) {
	fonts, err := loadFonts()
	if err != nil {
		return Result{}, err
	}
	measurer := &measurer{fonts: fonts}
	pages := fitPages(measurer.measureDocument(document, template), template)
	content, err := drawPages(pages, document, fonts)
	return Result{Content: content, OmittedCharacters: measurer.omitted}, err
}
