package export

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"

	"jaeda/internal/account"
	"jaeda/internal/label"
	"jaeda/internal/localized"
	"jaeda/internal/measurement"
	"jaeda/internal/metric"
)

const (
	loincSystem          = "http://loinc.org"
	ucumSystem           = "http://unitsofmeasure.org"
	categorySystem       = "http://terminology.hl7.org/CodeSystem/observation-category"
	interpretationSystem = "http://terminology.hl7.org/CodeSystem/v3-ObservationInterpretation"

	bloodPressurePanelCode = "85354-9"
)

var codesByType = map[metric.Type]struct{ loinc, ucum, category string }{
	metric.Weight:     {"29463-7", "kg", "vital-signs"},
	metric.BodyFatPct: {"41982-0", "%", "exam"},
	metric.MuscleKg:   {"73964-9", "kg", "exam"},
	metric.BMI:        {"39156-5", "kg/m2", "vital-signs"},
	metric.Systolic:   {"8480-6", "mm[Hg]", "vital-signs"},
	metric.Diastolic:  {"8462-4", "mm[Hg]", "vital-signs"},
	metric.Glucose:    {"1558-6", "mg/dL", "laboratory"},
	metric.TotalChol:  {"2093-3", "mg/dL", "laboratory"},
	metric.Height:     {"8302-2", "cm", "vital-signs"},
	metric.WaistCm:    {"8280-0", "cm", "exam"},
	// A device's own stress score has no LOINC code.
	metric.Stress: {"", "{score}", "exam"},
}

// HL7 has no code for borderline, so that band is text alone.
var interpretationCodes = map[metric.Band]string{metric.BandLow: "L", metric.BandNormal: "N", metric.BandHigh: "H"}

var genders = map[account.Sex]string{account.SexMale: "male", account.SexFemale: "female"}

// writeBundle writes the member as a Patient, then the Observations newest first, one entry a line.
func (s *Service) writeBundle(ctx context.Context, output io.Writer, user account.User) error {
	opening := fmt.Sprintf(`{"resourceType":"Bundle","type":"collection","timestamp":%q,"entry":[`, s.clock.Now().Format(time.RFC3339))
	subject := patient{"Patient", user.ID.String(), genders[*user.Sex], user.BirthDate.Format(time.DateOnly)}
	if err := writeEntry(output, opening, subject.ID, subject); err != nil {
		return err
	}
	for session, err := range s.sources.Measurements.IterateSessions(ctx, user, time.Time{}) {
		if err != nil {
			return err
		}
		for _, item := range session.Items {
			// The systolic item's Observation is the panel of both values.
			if item.Type == metric.Diastolic {
				continue
			}
			resource := buildObservation(session, item, user)
			if err := writeEntry(output, ",", resource.ID, resource); err != nil {
				return err
			}
		}
	}
	_, err := io.WriteString(output, "]}\n")
	return err
}

func writeEntry(output io.Writer, prefix, id string, resource any) error {
	if _, err := io.WriteString(output, prefix); err != nil {
		return err
	}
	return json.NewEncoder(output).Encode(bundleEntry{FullURL: "urn:uuid:" + id, Resource: resource})
}

func buildObservation(session measurement.Session, item metric.Item, user account.User) observation {
	subject := reference{Reference: user.ID.URN()}
	performer := reference{Display: label.DescribeSource(session, user.Language)}
	if session.Source != measurement.SourceStation {
		performer.Reference = subject.Reference
	}
	resource := observation{
		ResourceType: "Observation",
		// Every export gives a value the same id, so that an importer can skip those it has.
		ID:                uuid.NewSHA1(session.ID, []byte(item.Type)).String(),
		Status:            "final",
		Category:          []codeableConcept{{Coding: []coding{{categorySystem, codesByType[item.Type].category}}}},
		Subject:           subject,
		EffectiveDateTime: session.MeasuredAt.In(user.GetLocation()).Format(time.RFC3339),
		Performer:         []reference{performer},
	}
	if item.Band != metric.BandNone {
		resource.Interpretation = []codeableConcept{
			buildConcept(interpretationSystem, interpretationCodes[item.Band], label.Bands[item.Band], user.Language),
		}
	}

	value := buildComponent(item.Type, item.Value, user.Language)
	if item.Type == metric.Systolic {
		resource.Code = buildConcept(loincSystem, bloodPressurePanelCode, label.BloodPressure, user.Language)
		resource.Component = []component{value, buildComponent(metric.Diastolic, session.GetValues()[metric.Diastolic], user.Language)}
	} else {
		resource.Code, resource.ValueQuantity = value.Code, value.ValueQuantity
	}
	return resource
}

func buildComponent(measurementType metric.Type, value float64, language account.Language) component {
	codes := codesByType[measurementType]
	return component{
		Code:          buildConcept(loincSystem, codes.loinc, label.Types[measurementType], language),
		ValueQuantity: &quantity{Value: value, Unit: measurementType.Unit(), System: ucumSystem, Code: codes.ucum},
	}
}

// buildConcept returns a concept without a coding when code is empty.
func buildConcept(system, code string, name localized.Text, language account.Language) codeableConcept {
	concept := codeableConcept{Text: label.Translate(name, language)}
	if code != "" {
		concept.Coding = []coding{{system, code}}
	}
	return concept
}
