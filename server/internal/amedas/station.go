// Package amedas reads hourly observations from the Japan Meteorological Agency's AMeDAS network.
package amedas

// Station is an AMeDAS observation site.
type Station struct {
	ID         string
	Name       string
	NameJa     string
	Lat        float64
	Lng        float64
	ElevationM float64
}

// The stations around the supported resorts. Makkari has no snow gauge; Akaigawa and Koganeyu
// measure neither temperature nor wind.
var (
	Kutchan   = Station{ID: "16217", Name: "Kutchan", NameJa: "倶知安", Lat: 42.9000, Lng: 140.7567, ElevationM: 176}
	Rankoshi  = Station{ID: "16206", Name: "Rankoshi", NameJa: "蘭越", Lat: 42.8100, Lng: 140.5417, ElevationM: 39}
	Kyowa     = Station{ID: "16156", Name: "Kyowa", NameJa: "共和", Lat: 42.9800, Lng: 140.6033, ElevationM: 15}
	Kimobetsu = Station{ID: "16286", Name: "Kimobetsu", NameJa: "喜茂別", Lat: 42.7933, Lng: 140.9483, ElevationM: 264}
	Otaki     = Station{ID: "21161", Name: "Otaki", NameJa: "大滝", Lat: 42.6700, Lng: 141.0783, ElevationM: 390}
	Makkari   = Station{ID: "16281", Name: "Makkari", NameJa: "真狩", Lat: 42.7750, Lng: 140.8800, ElevationM: 440}
	Otaru     = Station{ID: "16091", Name: "Otaru", NameJa: "小樽", Lat: 43.1817, Lng: 141.0150, ElevationM: 25}
	Akaigawa  = Station{ID: "16126", Name: "Akaigawa", NameJa: "赤井川", Lat: 43.0833, Lng: 140.8200, ElevationM: 148}
	Koganeyu  = Station{ID: "14191", Name: "Koganeyu", NameJa: "小金湯", Lat: 42.9633, Lng: 141.2167, ElevationM: 230}
	Yoichi    = Station{ID: "16076", Name: "Yoichi", NameJa: "余市", Lat: 43.1817, Lng: 140.7583, ElevationM: 20}
)

// Stations lists every station whose observations ParseObservations returns.
var Stations = []Station{Kutchan, Rankoshi, Kyowa, Kimobetsu, Otaki, Makkari, Otaru, Akaigawa, Koganeyu, Yoichi}
