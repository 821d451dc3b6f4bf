<!doctype html>
<!-- The real page's markup is not known: this table is an assumption. -->
<table>
  {{range .Lifts}}
  <tr><th>{{.Name.Ja}}</th><td>8:00～16:00</td><td>{{.StatusText}}</td></tr>
  {{end}}
</table>
