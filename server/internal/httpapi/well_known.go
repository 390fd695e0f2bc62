package httpapi

import (
	"context"

	"jaeda/internal/config"
)

// GetAndroidAssetLinks implements GET /.well-known/assetlinks.json.
func (h *Handler) GetAndroidAssetLinks(context.Context, GetAndroidAssetLinksRequestObject) (GetAndroidAssetLinksResponseObject, error) {
	if len(h.PasskeyApps.AndroidFingerprints) == 0 {
		return GetAndroidAssetLinks200JSONResponse{}, nil
	}
	return GetAndroidAssetLinks200JSONResponse{{
		"relation": []string{"delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"},
		"target": map[string]any{
			"namespace":                "android_app",
			"package_name":             h.PasskeyApps.AndroidPackageName,
			"sha256_cert_fingerprints": mapSlice(h.PasskeyApps.AndroidFingerprints, config.CertificateFingerprint.String),
		},
	}}, nil
}

// GetAppleSiteAssociation implements GET /.well-known/apple-app-site-association.
func (h *Handler) GetAppleSiteAssociation(context.Context, GetAppleSiteAssociationRequestObject) (GetAppleSiteAssociationResponseObject, error) {
	appIDs := append([]string{}, h.PasskeyApps.AppleAppIDs...)
	return GetAppleSiteAssociation200JSONResponse{"webcredentials": map[string]any{"apps": appIDs}}, nil
}
