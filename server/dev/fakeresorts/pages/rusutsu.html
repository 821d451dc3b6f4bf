<!doctype html>
<div class="weather-wrap">
  <p class="date-time">Update Date : {{.ReportTime.Format "02/01/2006(Mon.) 15:04"}}</p>
  <span class="temperature">-8℃</span>
  <dl><dt>Snow Accumulation</dt><dd>185cm</dd></dl>
  <dl><dt>24-hour Snowfall</dt><dd>19cm</dd></dl>
  <dl><dt>Snow Quality</dt><dd>Powder</dd></dl>
</div>
