package pdf

import "sort"

// Auto layout tries the steps from -densityStepCount (tightest) to densityStepCount (loosest). Step 0 is the template.
const densityStepCount = 8

var loosestDensity = density{font: 1.12, lineHeight: 1.08, gap: 1.7}

type placedRow struct {
	*row
	top float64
}

type page []placedRow

func getDensity(template *Template, step int) density {
	limit, fraction := loosestDensity, float64(step)/densityStepCount
	if step < 0 {
		limit, fraction = density{font: minFontSize / template.body.size, lineHeight: 0.88, gap: 0.5}, -fraction
	}
	interpolate := func(value float64) float64 { return 1 + (value-1)*fraction }
	return density{interpolate(limit.font), interpolate(limit.lineHeight), interpolate(limit.gap)}
}

// fitPages uses the loosest density that needs no more pages than the tightest does.
func fitPages(document *measuredDocument, template *Template) []page {
	layOutPages := func(step int) []page {
		return paginate(layOutRows(document, template, getDensity(template, step)), template.margin)
	}
	best := layOutPages(-densityStepCount)
	minPageCount := len(best)
	// The search ends on the first step that overflows, so the last step that fitted is the one before it.
	sort.Search(2*densityStepCount, func(index int) bool {
		pages := layOutPages(index + 1 - densityStepCount)
		if len(pages) > minPageCount {
			return true
		}
		best = pages
		return false
	})
	return best
}

// paginate moves each group of rows joined by keepWithNext to a new page if it does not fit on the current one.
func paginate(rows []row, margin float64) []page {
	pages := []page{make(page, 0, 64)}
	top, bottom := margin, pageHeight-margin
	for index := range rows {
		current := &rows[index]
		requiredHeight := current.gapBefore + current.height
		if index > 0 && !rows[index-1].keepWithNext {
			requiredHeight = measureGroup(rows[index:])
		}
		if index > 0 && top+requiredHeight > bottom {
			pages, top = append(pages, nil), margin
		} else {
			top += current.gapBefore
		}
		pages[len(pages)-1] = append(pages[len(pages)-1], placedRow{current, top})
		top += current.height
	}
	return pages
}

func measureGroup(rows []row) float64 {
	height := 0.0
	for index := range rows {
		height += rows[index].gapBefore + rows[index].height
		if !rows[index].keepWithNext {
			break
		}
	}
	return height
}
