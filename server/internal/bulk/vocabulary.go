package bulk

import (
	"strconv"
	"strings"

	"jalon.app/server/internal/spreadsheet"
)

// vocabulary maps the normalized spellings of an enum's values to those values.
type vocabulary map[string]string

var (
	exams = newVocabulary(map[string][]string{"TOEIC": nil, "CFA": nil})
	parts = newVocabulary(map[string][]string{
		"1": {"part 1", "partie 1"}, "2": {"part 2", "partie 2"}, "3": {"part 3", "partie 3"}, "4": {"part 4", "partie 4"},
		"5": {"part 5", "partie 5"}, "6": {"part 6", "partie 6"}, "7": {"part 7", "partie 7"},
		"ethics":                     {"éthique", "déontologie"},
		"quantitativeMethods":        {"méthodes quantitatives"},
		"economics":                  {"économie"},
		"financialStatementAnalysis": {"états financiers", "analyse financière", "analyse des états financiers"},
		"corporateIssuers":           {"finance d'entreprise"},
		"equity":                     {"actions", "equity investments"},
		"fixedIncome":                {"obligations"},
		"derivatives":                {"dérivés", "produits dérivés"},
		"alternativeInvestments":     {"investissements alternatifs", "placements alternatifs"},
		"portfolioManagement":        {"gestion de portefeuille"},
	})
	optionLetters = newVocabulary(map[string][]string{"A": {"option A"}, "B": {"option B"}, "C": {"option C"}, "D": {"option D"}})
	difficulties  = newVocabulary(map[string][]string{
		"1": {"easy", "facile"}, "2": {"medium", "moyen", "moyenne"}, "3": {"hard", "difficile"},
	})
	statuses      = newVocabulary(map[string][]string{"draft": {"brouillon"}, "published": {"publié", "publiée"}})
	contractTypes = newVocabulary(map[string][]string{
		"studentJob": {"job étudiant"}, "internship": {"stage"}, "apprenticeship": {"alternance", "apprentissage"},
		"fixedTerm": {"CDD"}, "permanent": {"CDI"},
	})
	remotePolicies = newVocabulary(map[string][]string{
		"onSite": {"sur site", "sur place", "présentiel", "non", "no"}, "hybrid": {"hybride", "partiel"},
		"remote": {"à distance", "télétravail", "total"},
	})
)

func newVocabulary(spellingsByValue map[string][]string) vocabulary {
	values := vocabulary{}
	for value, spellings := range spellingsByValue {
		for _, spelling := range append(spellings, value) {
			values[spreadsheet.NormalizeName(spelling)] = value
		}
	}
	return values
}

// resolve returns an unknown cell unchanged, for validation to refuse.
func (values vocabulary) resolve(cell string) string {
	name := spreadsheet.NormalizeName(cell)
	// A spreadsheet can write 5 as "05" or "5,00".
	if number, err := strconv.ParseFloat(strings.Replace(cell, ",", ".", 1), 64); err == nil {
		name = strconv.FormatFloat(number, 'g', -1, 64)
	}
	if value, isKnown := values[name]; isKnown {
		return value
	}
	return cell
}
