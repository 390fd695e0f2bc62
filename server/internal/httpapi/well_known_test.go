package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"jaeda/internal/apitest"
)

func TestWellKnownFilesNameTheConfiguredApps(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t, apitest.Environment{
		"APPLE_APP_IDS":                    "ABCDE12345.com.jaeda.app",
		"ANDROID_CERTIFICATE_FINGERPRINTS": androidFingerprint,
	}).NewClient()

	assert.JSONEq(t, `{"webcredentials": {"apps": ["ABCDE12345.com.jaeda.app"]}}`,
		string(client.Get("/.well-known/apple-app-site-association").Body))
	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"],
		"target": {"namespace": "android_app", "package_name": "com.jaeda.app", "sha256_cert_fingerprints": ["`+androidFingerprint+`"]}
	}]`, string(client.Get("/.well-known/assetlinks.json").Body))
}

func TestWellKnownFilesNameNoAppByDefault(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()

	assert.JSONEq(t, `{"webcredentials": {"apps": []}}`, string(client.Get("/.well-known/apple-app-site-association").Body))
	assert.JSONEq(t, `[]`, string(client.Get("/.well-known/assetlinks.json").Body))
}
