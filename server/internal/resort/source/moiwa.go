package source

import (
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/PuerkitoBio/goquery"
	"golang.org/x/net/html"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/resort"
)

const (
	moiwaURL         = "https://niseko-moiwa.jp/slope/"
	moiwaRowSelector = "tr, li, dl"
)

var moiwaStatuses = func() vocabulary[api.LiftStatus] {
	statuses := vocabulary[api.LiftStatus]{"open": api.LiftStatusOpen, "close": api.LiftStatusClosed}
	maps.Copy(statuses, englishStatuses)
	maps.Copy(statuses, japaneseStatuses)
	return statuses
}()

// parseMoiwa is unverified: the page's markup is not known. It therefore accepts only a row with
// exactly one known lift name and one status, each of which is the whole text of its cell.
func parseMoiwa(target scope, body []byte, _ time.Time) (resort.Reading, error) {
	page, err := decodeHTML(body)
	if err != nil {
		return resort.Reading{}, err
	}
	var rows []liftRow
	for _, element := range page.Find(moiwaRowSelector).EachIter() {
		if element.Find(moiwaRowSelector).Length() > 0 {
			continue
		}
		if row, isLiftRow := readMoiwaRow(target, listCellTexts(element)); isLiftRow {
			rows = append(rows, row)
		}
	}
	return target.readLifts(rows)
}

func readMoiwaRow(target scope, cellTexts []string) (liftRow, bool) {
	var names []string
	var statuses []api.LiftStatus
	for _, text := range cellTexts {
		if lift, exists := target.findLift("", text); exists {
			names = append(names, lift.Name.En)
		} else if status := moiwaStatuses.findValue(text, ""); status != "" {
			statuses = append(statuses, status)
		}
	}
	names, statuses = slices.Compact(names), slices.Compact(statuses)
	if len(names) != 1 || len(statuses) != 1 {
		return liftRow{}, false
	}
	return liftRow{name: names[0], status: statuses[0], hours: parseHours(strings.Join(cellTexts, " "))}, true
}

// listCellTexts returns the text nodes of row and the alternative texts of its images.
func listCellTexts(row *goquery.Selection) []string {
	texts := row.Find("img").Map(func(_ int, image *goquery.Selection) string { return image.AttrOr("alt", "") })
	for node := range row.Nodes[0].Descendants() {
		if node.Type == html.TextNode {
			texts = append(texts, node.Data)
		}
	}
	return texts
}
