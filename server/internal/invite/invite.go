// Package invite serves the page behind an invite link and the files that let phones open the link in the app.
package invite

import (
	"bytes"
	_ "embed"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"golang.org/x/text/language"

	"yamabiko/server/internal/httpapi"
	"yamabiko/server/internal/room"
)

const contentSecurityPolicy = "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'"

// Settings identifies the store builds of the app. The app-link file of an unconfigured platform lists no app.
type Settings struct {
	ApplicationID           string   `env:"APPLICATION_ID" envDefault:"app.yamabiko"`
	AppleTeamID             string   `env:"APPLE_TEAM_ID"`
	AndroidCertFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
}

type pageText struct {
	Language, Title, CodeLabel, OpenApp, Hint, InvalidTitle, InvalidHint string
}

// pageTexts is in the order of languageMatcher.
var pageTexts = []pageText{
	{
		Language:     "en",
		Title:        "You’re invited to a call",
		CodeLabel:    "Room code",
		OpenApp:      "Open in Yamabiko",
		Hint:         "If the app doesn’t open, install Yamabiko, tap Join room and enter this code. No account is needed.",
		InvalidTitle: "This invite link is incomplete",
		InvalidHint:  "Ask your friend to share the link again, or enter their 6-character room code in Yamabiko.",
	},
	{
		Language:     "ja",
		Title:        "通話に招待されています",
		CodeLabel:    "ルームコード",
		OpenApp:      "Yamabikoで開く",
		Hint:         "アプリが開かない場合は、Yamabikoをインストールして「ルームに参加」からこのコードを入力してください。アカウントは不要です。",
		InvalidTitle: "招待リンクが正しくありません",
		InvalidHint:  "リンクをもう一度送ってもらうか、6文字のルームコードをYamabikoに入力してください。",
	},
}

var (
	languageMatcher = language.NewMatcher([]language.Tag{language.English, language.Japanese})

	//go:embed page.html
	pageSource   string
	pageTemplate = template.Must(template.New("invite").Parse(pageSource))
)

// RegisterRoutes adds the invite page and the app-link files.
func RegisterRoutes(router gin.IRouter, settings Settings) {
	router.GET("/r/:code", servePage)
	router.GET("/.well-known/apple-app-site-association", settings.serveAppleAssociation)
	router.GET("/.well-known/assetlinks.json", settings.serveAndroidAssetLinks)
}

// servePage does not look the room up, so that the page cannot be used to test codes.
func servePage(c *gin.Context) {
	code, isValid := room.ParseCode(c.Param("code"))
	status := http.StatusOK
	if !isValid {
		code, status = "", http.StatusNotFound
	}
	_, languageIndex := language.MatchStrings(languageMatcher, c.GetHeader("Accept-Language"))
	var page bytes.Buffer
	if err := pageTemplate.Execute(&page, gin.H{"Code": code, "Text": pageTexts[languageIndex]}); err != nil {
		httpapi.WriteError(c, err)
		return
	}
	c.Header("Content-Security-Policy", contentSecurityPolicy)
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("Vary", "Accept-Language")
	c.Data(status, "text/html; charset=utf-8", page.Bytes())
}

func (s Settings) serveAppleAssociation(c *gin.Context) {
	details := []gin.H{}
	if s.AppleTeamID != "" {
		details = append(details, gin.H{
			"appIDs":     []string{s.AppleTeamID + "." + s.ApplicationID},
			"components": []gin.H{{"/": "/r/*"}},
		})
	}
	c.JSON(http.StatusOK, gin.H{"applinks": gin.H{"details": details}})
}

func (s Settings) serveAndroidAssetLinks(c *gin.Context) {
	statements := []gin.H{}
	if len(s.AndroidCertFingerprints) > 0 {
		statements = append(statements, gin.H{
			"relation": []string{"delegate_permission/common.handle_all_urls"},
			"target": gin.H{
				"namespace":                "android_app",
				"package_name":             s.ApplicationID,
				"sha256_cert_fingerprints": s.AndroidCertFingerprints,
			},
		})
	}
	c.JSON(http.StatusOK, statements)
}
