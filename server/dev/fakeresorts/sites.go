// Package fakeresorts serves an invented midwinter day in the formats of the resorts' real sites,
// so that the real adapters run without network access.
package fakeresorts

import (
	"cmp"
	"fmt"
	"maps"
	"net/http"
	"sync"
	"time"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/resort"
)

// Sites holds the state that the fake sites publish. It is safe for concurrent use.
type Sites struct {
	now func() time.Time

	mutex sync.Mutex
	// statuses holds the lifts that are not open.
	statuses          map[string]api.LiftStatus
	noticesByResortID map[string]string
}

// NewSites returns Sites in their initial state. Reports are dated by now.
func NewSites(now func() time.Time) *Sites {
	return &Sites{now: now, statuses: maps.Clone(initialStatuses), noticesByResortID: maps.Clone(initialNotices)}
}

var initialStatuses = map[string]api.LiftStatus{
	"hirafu-ace-pair-4":          api.LiftStatusHold,
	"hirafu-king-single-4":       api.LiftStatusClosed,
	"village-wonderland-chair":   api.LiftStatusHold,
	"annupuri-jumbo-pair-4":      api.LiftStatusClosed,
	"kiroro-asari-2-express":     api.LiftStatusHold,
	"kiroro-yoichi-2-lift":       api.LiftStatusClosed,
	"rusutsu-yotei-gondola":      api.LiftStatusClosed,
	"rusutsu-isola-5-pair-lift":  api.LiftStatusHold,
	"rusutsu-across-1-pair-lift": api.LiftStatusClosed,
	"moiwa-2-pair-lift":          api.LiftStatusClosed,
}

var initialNotices = map[string]string{
	"niseko-united": "Upper lifts are on wind hold. The next decision is at 11:00.",
	"kiroro":        "Asari No.2 Express is delayed for snow clearing.",
	"rusutsu":       "強風のため、イゾラ山頂付近のリフトは運転を見合わせる場合があります。",
}

// RegisterRoutes adds every site to mux, under its real host name.
func (s *Sites) RegisterRoutes(mux *http.ServeMux) {
	mux.HandleFunc("GET web-api.yukiyama.biz/web-api/latest-facility/backward", s.serveYukiyamaLifts)
	mux.HandleFunc("GET web-api.yukiyama.biz/web-api/latest-weather/backward", s.serveYukiyamaWeather)
	mux.HandleFunc("GET rusutsu.com/assets/partial/ajax/trail-and-lift/get-front.php", s.serveRusutsuLifts)
	mux.HandleFunc("GET rusutsu.com/en/snow-and-weather-report/", s.servePage("rusutsu.html", "rusutsu", "", nil))
	mux.HandleFunc("GET www.grand-hirafu.jp/snow/status/", s.servePage("hirafu.html", "niseko-united", "grand-hirafu", hirafuStatuses))
	mux.HandleFunc("GET www.kiroro.co.jp/dashboard/", s.servePage("kiroro.html", "kiroro", "kiroro", kiroroStatuses))
	mux.HandleFunc("GET niseko-moiwa.jp/slope/", s.servePage("moiwa.html", "niseko-moiwa", "moiwa", hirafuStatuses))
}

// SetLiftStatus changes what the lift's site reports.
func (s *Sites) SetLiftStatus(liftID string, status api.LiftStatus) error {
	if !status.Valid() {
		return fmt.Errorf("status %q is not a lift status", status)
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.statuses[liftID] = status
	return nil
}

// SetNotice replaces the resort's notice. An empty text withdraws it.
func (s *Sites) SetNotice(resortID, text string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.noticesByResortID[resortID] = text
}

func (s *Sites) getNotice(resortID string) string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.noticesByResortID[resortID]
}

// getReportTime returns the start of the previous hour, so that a report is current at any time of day.
func (s *Sites) getReportTime() time.Time {
	return s.now().In(resort.JST).Truncate(time.Hour).Add(-time.Hour)
}

// publishedLift is a lift with its status in the words of its site.
type publishedLift struct {
	resort.CatalogLift
	StatusText string
}

// listLifts returns the lifts of one area, or of the whole resort when areaID is empty.
func (s *Sites) listLifts(resortID, areaID string, statusTexts map[api.LiftStatus]string) []publishedLift {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	target, _ := resort.FindResort(resortID)
	var lifts []publishedLift
	for _, area := range target.Areas {
		if areaID != "" && area.ID != areaID {
			continue
		}
		for _, lift := range area.Lifts {
			lifts = append(lifts, publishedLift{lift, statusTexts[cmp.Or(s.statuses[lift.ID], api.LiftStatusOpen)]})
		}
	}
	return lifts
}
