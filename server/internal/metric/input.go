package metric

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"jaeda/internal/apperror"
)

// Input is one value as a station, a scale or a member sent it.
type Input struct {
	Type  Type
	Value float64
	Unit  string
}

// ParseInputs converts inputs to their stored units, rounds them and validates them.
// The error names the first invalid item.
func ParseInputs(inputs []Input) (Values, error) {
	values := make(Values, len(inputs)+1)
	for index, input := range inputs {
		if values.has(input.Type) {
			return nil, newItemError(apperror.RequestInvalid, index, "type",
				"%s appears more than once", input.Type)
		}
		value, err := parseInput(index, input)
		if err != nil {
			return nil, err
		}
		values[input.Type] = value
	}
	if err := validateBloodPressure(inputs, values); err != nil {
		return nil, err
	}
	return values, nil
}

func parseInput(index int, input Input) (float64, error) {
	rule, isKnown := definitions[input.Type]
	if !isKnown {
		return 0, newItemError(apperror.RequestInvalid, index, "type",
			"%q is not a measurement type", input.Type)
	}
	factor, isAccepted := rule.findUnitFactor(input.Unit)
	if !isAccepted {
		acceptedUnits := append([]string{rule.unit}, slices.Sorted(maps.Keys(rule.otherUnits))...)
		return 0, newItemError(apperror.UnitUnsupported, index, "unit",
			"%q is not supported for %s; expected one of %q", input.Unit, input.Type, acceptedUnits)
	}
	value := roundHalfUp(input.Value*factor, rule.decimals)
	if value < rule.minimum || value > rule.maximum {
		return 0, newItemError(apperror.ValueOutOfRange, index, "value",
			"of %s is %g %s; expected %g to %g", input.Type, value, rule.unit, rule.minimum, rule.maximum)
	}
	return value, nil
}

func (d definition) findUnitFactor(unit string) (factor float64, isAccepted bool) {
	unit = strings.TrimSpace(unit)
	if strings.EqualFold(unit, d.unit) {
		return 1, true
	}
	for name, factor := range d.otherUnits {
		if strings.EqualFold(unit, name) {
			return factor, true
		}
	}
	return 0, false
}

func validateBloodPressure(inputs []Input, values Values) error {
	systolicIndex := slices.IndexFunc(inputs, func(input Input) bool { return input.Type == Systolic })
	diastolicIndex := slices.IndexFunc(inputs, func(input Input) bool { return input.Type == Diastolic })
	switch {
	case values.has(Systolic) != values.has(Diastolic):
		index := max(systolicIndex, diastolicIndex)
		return newItemError(apperror.RequestInvalid, index, "type",
			"%s has no counterpart; systolic and diastolic come together", inputs[index].Type)
	case values.has(Systolic) && values[Systolic] <= values[Diastolic]:
		return newItemError(apperror.ValueOutOfRange, systolicIndex, "value",
			"of systolic is %g; expected more than diastolic %g",
			values[Systolic], values[Diastolic])
	}
	return nil
}

// newItemError starts the message with the path of the property, such as items[1].value.
func newItemError(code apperror.Code, index int, property, format string, arguments ...any) error {
	field := fmt.Sprintf("items[%d].%s", index, property)
	return apperror.New(code, "%s %s", field, fmt.Sprintf(format, arguments...)).WithField(field)
}
