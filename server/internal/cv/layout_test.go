package cv_test

import (
	"encoding/xml"
	"fmt"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/cv/cvtest"
)

type wordBox struct {
	Text   string  `xml:",chardata"`
	Left   float64 `xml:"xMin,attr"`
	Right  float64 `xml:"xMax,attr"`
	Bottom float64 `xml:"yMax,attr"`
}

func (f pdfFile) extractWordBoxes() []wordBox {
	var document struct {
		Words []wordBox `xml:"body>doc>page>word"`
	}
	require.NoError(f.t, xml.Unmarshal([]byte(f.runTool("pdftotext", "-bbox", f.path, "-")), &document))
	require.NotEmpty(f.t, document.Words)
	return document.Words
}

func (f pdfFile) findSmallestFontSize() int {
	var document struct {
		Fonts []struct {
			Size int `xml:"size,attr"`
		} `xml:"page>fontspec"`
	}
	require.NoError(f.t, xml.Unmarshal([]byte(f.runTool("pdftohtml", "-xml", "-stdout", "-zoom", "1", f.path)), &document))
	smallest := document.Fonts[0].Size
	for _, font := range document.Fonts {
		smallest = min(smallest, font.Size)
	}
	return smallest
}

func TestC1TwelveJobsKeepEveryBulletWholeAndOnce(t *testing.T) {
	runForEachTemplate(t, func(t *testing.T, templateID api.CvTemplateID) {
		pages := renderContent(t, newLongContent(12, 4), templateID).extractPages()

		require.Greater(t, len(pages), 1)
		for jobIndex := range 12 {
			for bulletIndex := range 4 {
				assert.Equal(t, 1, strings.Count(strings.Join(pages, "\f"), formatBullet(jobIndex, bulletIndex)))
			}
		}
	})
}

func TestC1PageNeverEndsOnAHeadingOrInsideAShortEntry(t *testing.T) {
	runForEachTemplate(t, func(t *testing.T, templateID api.CvTemplateID) {
		for jobCount := 8; jobCount <= 32; jobCount++ {
			for _, page := range renderContent(t, newLongContent(jobCount, 2), templateID).extractPages() {
				assert.NotRegexp(t, `(?i)(formation|expérience|compétences|langues|d’intérêt)$`, page)
				assert.Equal(t, 2*strings.Count(page, "Poste "), strings.Count(page, "Mission "), "jobCount %d", jobCount)
			}
		}
	})
}

func TestAutoLayoutShrinksToOnePageAndStopsAtNinePoints(t *testing.T) {
	runForEachTemplate(t, func(t *testing.T, templateID api.CvTemplateID) {
		var lastSinglePage pdfFile
		for jobCount := 1; ; jobCount++ {
			file := renderContent(t, newLongContent(jobCount, 0), templateID)
			if len(file.extractPages()) > 1 {
				break
			}
			lastSinglePage = file
		}

		assert.Equal(t, 9, lastSinglePage.findSmallestFontSize())
	})
}

func TestAutoLayoutFillsThePageWithATypicalCV(t *testing.T) {
	runForEachTemplate(t, func(t *testing.T, templateID api.CvTemplateID) {
		words := renderContent(t, cvtest.NewTypicalContent(), templateID).extractWordBoxes()

		bottom := 0.0
		for _, word := range words {
			bottom = max(bottom, word.Bottom)
		}
		assert.InDelta(t, 765, bottom, 40)
	})
}

func TestUnbrokenTextsWrapWithinTheMargins(t *testing.T) {
	content := cvtest.NewMinimalContent()
	content.Identity.FullName = strings.Repeat("W", 80)
	content.Identity.Links = []string{"example.com/" + strings.Repeat("W", 188)}
	content.Sections[0].Items[0] = api.CvItem{Title: strings.Repeat("W", 120), StartDate: "2023-09", EndDate: "2025-07", Description: strings.Repeat("W", 1880)}
	runForEachTemplate(t, func(t *testing.T, templateID api.CvTemplateID) {
		letterCount := 0
		for _, word := range renderContent(t, content, templateID).extractWordBoxes() {
			letterCount += strings.Count(word.Text, "W")
			assert.True(t, word.Left >= 39.9 && word.Right <= 555.4, "word %+v is outside the margins", word)
		}
		assert.Equal(t, 80+188+120+1880, letterCount)
	})
}

func TestEntryLongerThanAPageContinuesOnTheNext(t *testing.T) {
	content := cvtest.NewMinimalContent()
	for index := range 200 {
		content.Sections[0].Items[0].Description += fmt.Sprintf("point %d\n", index)
	}

	assert.Equal(t, 200, strings.Count(renderContent(t, content, api.CvTemplateIDClassic).extractText(), "• point "))
}

func TestTypicalPDFIsUnder80KB(t *testing.T) {
	runForEachTemplate(t, func(t *testing.T, templateID api.CvTemplateID) {
		information, err := os.Stat(renderContent(t, cvtest.NewTypicalContent(), templateID).path)

		require.NoError(t, err)
		assert.Less(t, information.Size(), int64(80_000))
	})
}
