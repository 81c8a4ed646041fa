package bulk

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/oapi-codegen/runtime/types"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/offer"
	"jalon.app/server/internal/spreadsheet"
)

var (
	offerErrorCodes = map[string]api.ImportErrorCode{
		"required": api.ImportErrorCodeRequired, "minLength": api.ImportErrorCodeTooShort,
		"maxLength": api.ImportErrorCodeTooLong, "range": api.ImportErrorCodeDateRange,
	}
	// lengthLimitPattern finds the limit in the detail of a length error, which has no field for it.
	lengthLimitPattern = regexp.MustCompile(`(\d+) characters$`)
)

func (s *Service) importOffers(ctx context.Context, request Request, table *spreadsheet.Table, errs *rowErrors) (content.Counts, error) {
	dates := spreadsheet.NewDateParser(table, "startDate", "expiresOn")
	offers := make([]offer.ImportedOffer, len(table.Rows))
	rowNumbers := rowNumbersByID{}
	for index, row := range table.Rows {
		input := parseOffer(row, dates, errs)
		fields, fieldErrors := s.Offers.Validate(input)
		externalID := cmp.Or(row.Get("externalId"), deriveExternalID(fields.Title, fields.CompanyName, fields.City, string(fields.ContractType)))
		rowNumbers.checkUnique(row, externalID, errs)
		if utf8.RuneCountInString(externalID) > content.MaxExternalIDLength {
			fieldErrors = append(fieldErrors, api.FieldError{
				Field: "externalId", Code: "maxLength", Detail: fmt.Sprintf("takes at most %d characters", content.MaxExternalIDLength),
			})
		}
		for _, fieldError := range fieldErrors {
			errs.record(row, convertOfferError(row, fieldError))
		}
		offers[index] = offer.ImportedOffer{ExternalID: externalID, Input: input}
	}
	if !errs.isEmpty() {
		return content.Counts{}, nil
	}
	result, err := s.Offers.Import(ctx, request.EditorID, offers, request.IsDryRun)
	return content.Counts{Created: result.CreatedCount, Updated: result.UpdatedCount, Unchanged: result.UnchangedCount}, err
}

func parseOffer(row spreadsheet.Row, dates spreadsheet.DateParser, errs *rowErrors) api.OfferInput {
	parseDate := func(key string) *types.Date {
		if row.Get(key) == "" {
			return nil
		}
		date, err := dates.Parse(row.Get(key))
		if err == nil {
			return &types.Date{Time: date}
		}
		code := api.ImportErrorCodeInvalidDate
		if errors.Is(err, spreadsheet.ErrAmbiguousDate) {
			code = api.ImportErrorCodeAmbiguousDate
		}
		errs.add(row, key, code, fmt.Sprintf("%q %v", spreadsheet.Truncate(row.Get(key)), err))
		return nil
	}
	return api.OfferInput{
		Title: row.Get("title"), Profession: row.Get("profession"), CompanyName: new(row.Get("companyName")), City: row.Get("city"),
		ContractType: api.ContractType(contractTypes.resolve(row.Get("contractType"))), Description: row.Get("description"),
		Pay: new(row.Get("pay")), Duration: new(row.Get("duration")),
		RemotePolicy: new(api.RemotePolicy(remotePolicies.resolve(row.Get("remotePolicy")))),
		StartDate:    parseDate("startDate"), ExpiresOn: parseDate("expiresOn"),
	}
}

func convertOfferError(row spreadsheet.Row, fieldError api.FieldError) api.ImportRowError {
	rowError := api.ImportRowError{
		Field: fieldError.Field, Code: cmp.Or(offerErrorCodes[fieldError.Code], api.ImportErrorCodeInvalid),
		Detail: strings.TrimPrefix(fieldError.Detail, fieldError.Field+" "),
	}
	if row.Get(fieldError.Field) == "" {
		rowError.Code, rowError.Detail = api.ImportErrorCodeRequired, "is required"
	} else if match := lengthLimitPattern.FindStringSubmatch(fieldError.Detail); match != nil {
		limit, _ := strconv.Atoi(match[1])
		rowError.Limit = &limit
	}
	return rowError
}
