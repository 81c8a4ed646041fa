package offer

import (
	"cmp"
	"fmt"
	"strings"
	"time"
	"unicode/utf8"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
)

const (
	defaultLifetimeDays = 60
	maxLifetimeDays     = 365
)

// Validate trims input, fills its defaults and lists what is wrong with it.
// It checks lengths itself, because they apply after trimming and to imported rows too.
func (s *Service) Validate(input api.OfferInput) (Fields, []api.FieldError) {
	today := s.getToday()
	fields := Fields{
		Title:        collapseSpaces(input.Title),
		Profession:   collapseSpaces(input.Profession),
		CompanyName:  collapseSpaces(getValue(input.CompanyName)),
		City:         collapseSpaces(input.City),
		ContractType: input.ContractType,
		Description:  strings.TrimSpace(input.Description),
		Pay:          collapseSpaces(getValue(input.Pay)),
		Duration:     collapseSpaces(getValue(input.Duration)),
		RemotePolicy: cmp.Or(getValue(input.RemotePolicy), api.RemotePolicyOnSite),
		ExpiresOn:    today.AddDate(0, 0, defaultLifetimeDays),
	}
	if input.StartDate != nil {
		fields.StartDate = &input.StartDate.Time
	}
	if input.ExpiresOn != nil {
		fields.ExpiresOn = input.ExpiresOn.Time
	}
	return fields, fields.listErrors(today)
}

func (f Fields) listErrors(today time.Time) []api.FieldError {
	var fieldErrors []api.FieldError
	addError := func(field, code, format string, values ...any) {
		fieldErrors = append(fieldErrors, api.FieldError{Field: field, Code: code, Detail: field + " " + fmt.Sprintf(format, values...)})
	}
	checkLength := func(field, text string, minLength, maxLength int) {
		switch length := utf8.RuneCountInString(text); {
		case length == 0 && minLength > 0:
			addError(field, "required", "is required")
		case length < minLength:
			addError(field, "minLength", "needs at least %d characters", minLength)
		case length > maxLength:
			addError(field, "maxLength", "takes at most %d characters", maxLength)
		}
	}
	checkLength("title", f.Title, 3, 120)
	checkLength("profession", f.Profession, 2, 80)
	checkLength("companyName", f.CompanyName, 1, 100)
	checkLength("city", f.City, 1, 100)
	checkLength("description", f.Description, 10, 5000)
	checkLength("pay", f.Pay, 0, 80)
	checkLength("duration", f.Duration, 0, 80)
	if !f.ContractType.Valid() {
		addError("contractType", "enum", "%q is not studentJob, internship, apprenticeship, fixedTerm or permanent", f.ContractType)
	}
	if !f.RemotePolicy.Valid() {
		addError("remotePolicy", "enum", "%q is not onSite, hybrid or remote", f.RemotePolicy)
	}
	if f.ExpiresOn.Before(today) || f.ExpiresOn.After(today.AddDate(0, 0, maxLifetimeDays)) {
		addError("expiresOn", "range", "must be between today and %d days from today", maxLifetimeDays)
	}
	return fieldErrors
}

func (s *Service) getToday() time.Time { return calendar.GetDate(s.Now()) }

func collapseSpaces(text string) string { return strings.Join(strings.Fields(text), " ") }
