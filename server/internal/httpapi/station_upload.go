package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io"
	"mime"
	"mime/multipart"
	"net/http"
	"strings"

	"jaeda/internal/apperror"
	"jaeda/internal/measurement"
	"jaeda/internal/station"
)

// UploadStationMeasurements implements POST /station/upload.
func (h *Handler) UploadStationMeasurements(ctx context.Context, request UploadStationMeasurementsRequestObject) (UploadStationMeasurementsResponseObject, error) {
	form := uploadForm{payload: request.JSONBody}
	defer func() { h.Files.DiscardUnattachedFiles(ctx, form.files) }()
	if request.MultipartBody != nil {
		if err := h.readUploadForm(ctx, newFormReader(getRequest(ctx)), &form); err != nil {
			return nil, err
		}
	}
	credential, err := toCredential(ctx, *form.payload)
	if err != nil {
		return nil, err
	}
	sessionID, err := h.Measurements.StoreUpload(ctx, measurement.Upload{
		Reading:    toReading(form.payload.MeasuredAt, form.payload.Items),
		Credential: credential,
		Files:      form.files,
	})
	if err != nil {
		return nil, err
	}
	return UploadStationMeasurements200JSONResponse{SessionID: sessionID}, nil
}

func toCredential(ctx context.Context, payload StationUpload) (station.Credential, error) {
	if err := checkStationID(ctx, payload.StationID); err != nil {
		return station.Credential{}, err
	}
	switch {
	case (payload.MemberCode == nil) == (payload.UploadToken == nil):
		return station.Credential{}, apperror.New(apperror.RequestInvalid, "expected exactly one of memberCode and uploadToken").
			WithField("memberCode")
	case payload.MemberCode != nil:
		return station.Credential{StationID: payload.StationID, Value: *payload.MemberCode, Field: "memberCode"}, nil
	default:
		return station.Credential{StationID: payload.StationID, Value: *payload.UploadToken, Field: "uploadToken"}, nil
	}
}

type uploadForm struct {
	payload *StationUpload
	files   []measurement.File
}

// newFormReader returns io.EOF only after the closing boundary. The request's own multipart reader
// also returns it for a body that stops inside a part's headers, which would lose that file silently.
func newFormReader(request *http.Request) *multipart.Reader {
	// validateBody has already parsed this header.
	_, parameters, _ := mime.ParseMediaType(request.Header.Get("Content-Type"))
	// The line break completes a closing boundary that was sent without one.
	body := io.MultiReader(request.Body, strings.NewReader("\r\n"), unexpectedEOFReader{})
	return multipart.NewReader(body, parameters["boundary"])
}

type unexpectedEOFReader struct{}

func (unexpectedEOFReader) Read([]byte) (int, error) { return 0, io.ErrUnexpectedEOF }

// readUploadForm streams the parts, in any order. After an error, form holds the files saved so far.
func (h *Handler) readUploadForm(ctx context.Context, reader *multipart.Reader, form *uploadForm) error {
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return toBodyError(err)
		}
		if err := h.readUploadPart(ctx, part, form); err != nil {
			return err
		}
	}
	if form.payload == nil {
		return apperror.New(apperror.RequestInvalid, "part payload is missing").WithField("payload")
	}
	return nil
}

func (h *Handler) readUploadPart(ctx context.Context, part *multipart.Part, form *uploadForm) error {
	switch name := part.FormName(); {
	case name == "payload" && form.payload == nil:
		form.payload = &StationUpload{}
		return readPayloadPart(part, form.payload)
	case name == "files" && len(form.files) < measurement.MaxFileCount:
		file, err := h.Files.SaveFile(ctx, fmt.Sprintf("files[%d]", len(form.files)), part.FileName(), bodyErrorReader{part})
		if err == nil {
			form.files = append(form.files, file)
		}
		return err
	case name == "files":
		return apperror.New(apperror.RequestTooLarge, "files has more than %d parts", measurement.MaxFileCount).WithField("files")
	default:
		return apperror.New(apperror.RequestInvalid, "part %.100q is not expected; send one payload and any files", name)
	}
}

func readPayloadPart(part io.Reader, payload *StationUpload) error {
	data, err := io.ReadAll(io.LimitReader(part, maxJSONBodyBytes+1))
	if err != nil {
		return toBodyError(err)
	}
	if len(data) > maxJSONBodyBytes {
		return apperror.New(apperror.RequestTooLarge, "part payload exceeds %d bytes", maxJSONBodyBytes).WithField("payload")
	}
	return decodeJSON(data, "StationUpload", payload)
}

// bodyErrorReader marks read errors as the client's, which sets them apart from disk errors.
type bodyErrorReader struct{ source io.Reader }

func (r bodyErrorReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.source.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		return byteCount, toBodyError(err)
	}
	return byteCount, err
}
