package fakeresorts

import (
	"embed"
	"encoding/json"
	"html/template"
	"net/http"
	"strconv"

	"yamabiko/server/internal/api"
)

//go:embed pages/*.html
var pageFiles embed.FS

var pageTemplates = template.Must(template.ParseFS(pageFiles, "pages/*.html"))

var (
	yukiyamaStatuses = newStatusTexts("OPERATING", "OPERATION_TEMPORARILY_SUSPENDED", "SUSPENDED")
	hirafuStatuses   = newStatusTexts("運行中", "待機調整中", "運休/閉鎖中")
	kiroroStatuses   = newStatusTexts("Operating", "Operation Temporarily Suspended", "Suspended")
	rusutsuStatuses  = newStatusTexts("運転中", "待機調査中", "運休/本日営業終了")
)

// yukiyamaAreas is keyed by the skiareaId query parameter.
var yukiyamaAreas = map[string]struct {
	areaID             string
	newSnowCm, depthCm int
}{
	"379": {"hanazono", 26, 295},
	"394": {"niseko-village", 24, 280},
	"393": {"annupuri", 22, 270},
}

type jsonObject = map[string]any

func newStatusTexts(open, hold, closed string) map[api.LiftStatus]string {
	return map[api.LiftStatus]string{api.LiftStatusOpen: open, api.LiftStatusHold: hold, api.LiftStatusClosed: closed}
}

func (s *Sites) servePage(templateName, resortID, areaID string, statusTexts map[api.LiftStatus]string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		err := pageTemplates.ExecuteTemplate(writer, templateName, map[string]any{
			"Lifts":      s.listLifts(resortID, areaID, statusTexts),
			"Notice":     s.getNotice(resortID),
			"ReportTime": s.getReportTime(),
		})
		if err != nil {
			http.Error(writer, err.Error(), http.StatusInternalServerError)
		}
	}
}

func (s *Sites) serveYukiyamaLifts(writer http.ResponseWriter, request *http.Request) {
	area, exists := yukiyamaAreas[request.FormValue("skiareaId")]
	if !exists {
		http.NotFound(writer, request)
		return
	}
	var results []jsonObject
	for _, lift := range s.listLifts("niseko-united", area.areaID, yukiyamaStatuses) {
		results = append(results, jsonObject{
			"id": json.Number(lift.UpstreamKey), "name": lift.Name.En, "comment": "", "status": lift.StatusText,
			"start_time": "8:30", "end_time": "16:00", "updateDate": s.getReportTime().UTC(),
		})
	}
	writeJSON(writer, jsonObject{"results": results})
}

func (s *Sites) serveYukiyamaWeather(writer http.ResponseWriter, request *http.Request) {
	area, exists := yukiyamaAreas[request.FormValue("skiareaId")]
	if !exists {
		http.NotFound(writer, request)
		return
	}
	newRow := func(name string, depthCm, temperatureC int, wind string) jsonObject {
		return jsonObject{
			"name": name, "comment": nil, "weather": "Snow", "snow_state": "パウダー", "wind_speed": wind,
			"snow_accumulation": depthCm, "snow_accumulation_difference": area.newSnowCm,
			"temperature": temperatureC, "updateDate": s.getReportTime().UTC(),
		}
	}
	writeJSON(writer, jsonObject{"results": []jsonObject{
		newRow("Base", area.depthCm/2, -5, "NW3"),
		newRow("Peak", area.depthCm, -10, "NW11"),
	}})
}

func (s *Sites) serveRusutsuLifts(writer http.ResponseWriter, _ *http.Request) {
	var lifts []jsonObject
	for _, lift := range s.listLifts("rusutsu", "", rusutsuStatuses) {
		lifts = append(lifts, jsonObject{
			"k": lift.UpstreamKey, "nm": lift.Name.Ja, "stat": lift.StatusText,
			"sh": "9", "sm": "0", "eh": "16", "em": "0", "remark": "",
		})
	}
	other := jsonObject{"info": s.getNotice("rusutsu"), "update": strconv.FormatInt(s.getReportTime().Unix(), 10)}
	writeJSON(writer, jsonObject{"other": other, "lift": lifts})
}

func writeJSON(writer http.ResponseWriter, value any) {
	if err := json.NewEncoder(writer).Encode(value); err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
	}
}
