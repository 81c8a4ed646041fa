package spreadsheet

import (
	"errors"
	"regexp"
	"strconv"
	"time"
)

// The failures of DateParser.Parse.
var (
	ErrInvalidDate   = errors.New("is not a date; write YYYY-MM-DD")
	ErrAmbiguousDate = errors.New("can be day-first or month-first; write YYYY-MM-DD")
)

const timeSuffix = `(?:[ T]\d{1,2}:\d{2}.*)?$`

var (
	yearFirstPattern = regexp.MustCompile(`^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})` + timeSuffix)
	yearLastPattern  = regexp.MustCompile(`^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})` + timeSuffix)
)

// DateParser reads the dates of one file, which share their day and month order.
type DateParser struct {
	isDayFirst, isMonthFirst bool
}

// NewDateParser takes the order from the dates in the columns keys. Without such evidence,
// a semicolon delimiter means French Excel, and so day first.
func NewDateParser(table *Table, keys ...string) DateParser {
	var parser DateParser
	for _, row := range table.Rows {
		for _, key := range keys {
			if numbers := matchNumbers(yearLastPattern, row.Get(key)); numbers != nil {
				parser.isDayFirst = parser.isDayFirst || numbers[0] > 12
				parser.isMonthFirst = parser.isMonthFirst || numbers[1] > 12
			}
		}
	}
	parser.isDayFirst = parser.isDayFirst || (!parser.isMonthFirst && table.Delimiter == ';')
	return parser
}

// Parse returns the date in cell, at midnight UTC.
func (parser DateParser) Parse(cell string) (time.Time, error) {
	if numbers := matchNumbers(yearFirstPattern, cell); numbers != nil {
		return buildDate(numbers[0], numbers[1], numbers[2])
	}
	numbers := matchNumbers(yearLastPattern, cell)
	if numbers == nil {
		return time.Time{}, ErrInvalidDate
	}
	day, month, year := numbers[0], numbers[1], numbers[2]
	if year < 100 {
		year += 2000
	}
	if day != month && max(day, month) <= 12 && parser.isDayFirst == parser.isMonthFirst {
		return time.Time{}, ErrAmbiguousDate
	}
	if month > 12 || (day <= 12 && parser.isMonthFirst) {
		day, month = month, day
	}
	return buildDate(year, month, day)
}

func buildDate(year, month, day int) (time.Time, error) {
	date := time.Date(year, time.Month(month), day, 0, 0, 0, 0, time.UTC)
	if year < 1900 || int(date.Month()) != month || date.Day() != day {
		return time.Time{}, ErrInvalidDate
	}
	return date, nil
}

func matchNumbers(pattern *regexp.Regexp, cell string) []int {
	var numbers []int
	if match := pattern.FindStringSubmatch(cell); match != nil {
		for _, digits := range match[1:] {
			number, _ := strconv.Atoi(digits)
			numbers = append(numbers, number)
		}
	}
	return numbers
}
