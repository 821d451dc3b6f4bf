package source

import (
	"bytes"
	"encoding/json"
	"fmt"
	"strconv"
	"strings"

	"github.com/PuerkitoBio/goquery"
	"golang.org/x/net/html"
	"golang.org/x/text/encoding/unicode"
)

// scalar is a JSON string, number or null read as text. The feeds use them interchangeably.
type scalar string

// UnmarshalJSON implements json.Unmarshaler.
func (s *scalar) UnmarshalJSON(data []byte) error {
	if number, err := strconv.ParseFloat(string(data), 64); err == nil {
		*s = scalar(strconv.FormatFloat(number, 'f', -1, 64))
		return nil
	}
	return json.Unmarshal(data, (*string)(s))
}

func decodeJSON(body []byte, target any) error {
	reader := unicode.UTF8BOM.NewDecoder().Reader(bytes.NewReader(body))
	if err := json.NewDecoder(reader).Decode(target); err != nil {
		return fmt.Errorf("decode JSON: %w", err)
	}
	return nil
}

func decodeHTML(body []byte) (*goquery.Selection, error) {
	document, err := goquery.NewDocumentFromReader(unicode.UTF8BOM.NewDecoder().Reader(bytes.NewReader(body)))
	if err != nil {
		return nil, fmt.Errorf("decode HTML: %w", err)
	}
	return document.Selection, nil
}

// extractText returns the text of selection as a browser lays it out: only a <br> or <p> element
// starts a new line.
func extractText(selection *goquery.Selection) string {
	var text strings.Builder
	for _, root := range selection.Nodes {
		for node := range root.Descendants() {
			switch {
			case node.Type == html.TextNode && node.Parent.Data != "script" && node.Parent.Data != "style":
				text.WriteString(strings.NewReplacer("\r", " ", "\n", " ").Replace(node.Data))
			case node.Type == html.ElementNode && (node.Data == "br" || node.Data == "p"):
				text.WriteByte('\n')
			}
		}
	}
	return text.String()
}

// findLabelled returns the first of containers whose labelSelector descendant reads label.
func findLabelled(containers *goquery.Selection, labelSelector, label string) *goquery.Selection {
	return containers.FilterFunction(func(_ int, container *goquery.Selection) bool {
		return foldText(container.Find(labelSelector).First().Text()) == foldText(label)
	}).First()
}
