package export

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFormulaGetsALeadingApostrophe(t *testing.T) {
	for _, text := range []string{"=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "\r=1", " =1", "\u3000=1", "＝1+1"} {
		assert.Equal(t, "'"+text, escapeFormula(text))
	}
}

func TestOtherTextIsUnchanged(t *testing.T) {
	for _, text := range []string{"", "1+1 커피", "A=B", "<script>"} {
		assert.Equal(t, text, escapeFormula(text))
	}
}
