<!doctype html>
<div class="snow-name">Snowfall(cm)<br>{{.ReportTime.Format "2006/01/02 15:04"}}</div>
<table class="weather-table">
  <tr><th>Location</th><th>Mountain Peak</th><th>Mountain Base</th></tr>
  <tr><th>Weather</th><td>Snow</td><td>Cloudy</td></tr>
  <tr><th>Current Temperature</th><td>-12℃</td><td>-7℃</td></tr>
  <tr><th>Snow Depth</th><td>360cm</td><td>240cm</td></tr>
  <tr><th>Snowfall in last 24 hours</th><td>34cm</td><td>25cm</td></tr>
  <tr><th>Snow Quality</th><td>Powder</td><td>Powder</td></tr>
  <tr><th>Wind Speed</th><td>8m/s</td><td>-</td></tr>
  <tr><th>Topics</th><td>{{.Notice}}</td><td></td></tr>
</table>
<div class="operation-status operation-status--lift">
  {{range .Lifts}}
  <div class="operation-status-item ico-lift ico-lift--{{.UpstreamKey}}">{{.Name.En}}<span class="status">{{.StatusText}} </span></div>
  {{end}}
</div>
