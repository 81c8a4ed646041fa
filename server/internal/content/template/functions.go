package template

import (
	"fmt"
	"math"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/expr-lang/expr"
)

func listFunctions() []expr.Option {
	return []expr.Option{
		defineNumeric("number", 2, func(x []float64) any { return formatNumber(x[0], int(x[1])) }),
		defineNumeric("percent", 2, func(x []float64) any { return formatNumber(100*x[0], int(x[1])) + "%" }),
		defineNumeric("sqrt", 1, func(x []float64) any { return math.Sqrt(x[0]) }),
		defineNumeric("ln", 1, func(x []float64) any { return math.Log(x[0]) }),
		defineNumeric("exp", 1, func(x []float64) any { return math.Exp(x[0]) }),
		expr.Function("capitalize", func(args ...any) (any, error) {
			text, err := formatValue(args[0])
			return capitalize(text), err
		}, new(func(any) string)),
	}
}

func defineNumeric(name string, argumentCount int, compute func([]float64) any) expr.Option {
	return expr.Function(name, func(args ...any) (any, error) {
		if len(args) != argumentCount {
			return nil, fmt.Errorf("%s takes %d arguments, got %d", name, argumentCount, len(args))
		}
		numbers := make([]float64, len(args))
		for index, argument := range args {
			number, err := strconv.ParseFloat(fmt.Sprint(argument), 64)
			if err != nil || math.IsNaN(number) || math.IsInf(number, 0) {
				return nil, fmt.Errorf("%s takes finite numbers, got %v", name, argument)
			}
			numbers[index] = number
		}
		return compute(numbers), nil
	})
}

func capitalize(text string) string {
	if text == "" {
		return text
	}
	first, size := utf8.DecodeRuneInString(text)
	return string(unicode.ToUpper(first)) + text[size:]
}

// removeFloatNoise keeps 12 significant digits, so that 0.1+0.2 is 0.3 and 1.005*100 is 100.5.
func removeFloatNoise(value float64) float64 {
	cleaned, _ := strconv.ParseFloat(strconv.FormatFloat(value, 'g', 12, 64), 64)
	return cleaned
}

// formatNumber rounds halves away from zero and separates thousands with commas.
func formatNumber(value float64, decimalCount int) string {
	scale := math.Pow10(decimalCount)
	magnitude := math.Round(removeFloatNoise(math.Abs(value)*scale)) / scale
	digits := strconv.FormatFloat(magnitude, 'f', max(decimalCount, 0), 64)
	integerPart, _, _ := strings.Cut(digits, ".")
	for index := len(integerPart) - 3; index > 0; index -= 3 {
		digits = digits[:index] + "," + digits[index:]
	}
	if value < 0 && magnitude != 0 {
		return "-" + digits
	}
	return digits
}

func formatValue(value any) (string, error) {
	switch typed := value.(type) {
	case string:
		return typed, nil
	case int:
		return strconv.Itoa(typed), nil
	case float64:
		if !math.IsNaN(typed) && !math.IsInf(typed, 0) {
			return strconv.FormatFloat(removeFloatNoise(typed), 'f', -1, 64), nil
		}
	}
	return "", fmt.Errorf("value %v is neither a text nor a finite number", value)
}
