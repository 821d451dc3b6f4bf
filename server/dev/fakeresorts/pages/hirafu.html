<!doctype html>
<time datetime="{{.ReportTime.Format "2006-01-02T15:04"}}" data-snow-datetime></time>
<div class="p-information-ski__snow-item"><span>24時間降雪</span><span data-snow-cm="28">28cm</span></div>
<div class="p-information-ski__snow-item"><span>雪質</span><span data-snow-quality>粉雪</span></div>
<div class="p-information-ski__snow-depth"><span>山頂</span><span data-snow-cm="310">310cm</span></div>
<div class="p-information-ski__snow-depth"><span>山麓</span><span data-snow-cm="165">165cm</span></div>
<div class="p-information-ski__tba__item">
  <h2>本日のお知らせ</h2>
  <p class="p-information-ski__txt">{{.Notice}}</p>
</div>
<script>
  var weatherData = [
    { place: "山頂", condition: "雪", celsius: -9.2, wind: "北西 12m/s" },
    { place: "山麓", condition: "雪", celsius: -4.6, wind: "北西 3m/s" },
  ];
</script>
<div class="p-status__panel" data-content="hirafu">
  <ul>
    {{range .Lifts}}
    <li class="p-status__lift">
      <p class="p-status__lift-name">{{.Name.Ja}}</p>
      <span class="p-status__lift-status"><span>{{.StatusText}}</span></span>
      <p class="p-status__lift-time">8:30 ～ {{if lt .Bottom.ElevationM 400.0}}19:00{{else}}15:30{{end}}</p>
      <p class="p-status__lift-note"></p>
    </li>
    {{end}}
  </ul>
</div>
