package invite_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"

	"yamabiko/server/internal/invite"
)

func sendRequest(t *testing.T, settings invite.Settings, path, acceptLanguage string) *httptest.ResponseRecorder {
	router := gin.New()
	invite.RegisterRoutes(router, settings)
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, path, nil)
	request.Header.Set("Accept-Language", acceptLanguage)
	response := httptest.NewRecorder()
	router.ServeHTTP(response, request)
	return response
}

func TestPageLinksToTheAppWithTheCanonicalCode(t *testing.T) {
	response := sendRequest(t, invite.Settings{}, "/r/k7m-4qx", "fr")

	assert.Equal(t, http.StatusOK, response.Code)
	assert.Contains(t, response.Body.String(), `<a href="yamabiko://r/K7M4QX">Open in Yamabiko</a>`)
}

func TestPageIsInJapaneseForAJapanesePhone(t *testing.T) {
	response := sendRequest(t, invite.Settings{}, "/r/K7M4QX", "ja-JP,en;q=0.8")

	assert.Contains(t, response.Body.String(), "ルームコード")
}

func TestPageDoesNotEchoAMalformedCode(t *testing.T) {
	response := sendRequest(t, invite.Settings{}, "/r/%3Cscript%3E", "en")

	assert.Equal(t, http.StatusNotFound, response.Code)
	assert.NotContains(t, strings.ToLower(response.Body.String()), "<scr")
	assert.Contains(t, response.Body.String(), "This invite link is incomplete")
}

func TestAppLinkFilesNameTheConfiguredApps(t *testing.T) {
	settings := invite.Settings{ApplicationID: "app.test", AppleTeamID: "TEAM", AndroidCertFingerprints: []string{"AA:BB"}}

	assert.JSONEq(t, `{"applinks": {"details": [{"appIDs": ["TEAM.app.test"], "components": [{"/": "/r/*"}]}]}}`,
		sendRequest(t, settings, "/.well-known/apple-app-site-association", "").Body.String())
	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "app.test", "sha256_cert_fingerprints": ["AA:BB"]}
	}]`, sendRequest(t, settings, "/.well-known/assetlinks.json", "").Body.String())
}
