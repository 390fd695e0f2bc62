package auth

import (
	_ "embed"
	"fmt"
	"html/template"
	"strings"

	"jaeda/internal/account"
	"jaeda/internal/mailer"
)

//go:embed email_message.html
var codeMessageHTML string

var codeMessageTemplate = template.Must(template.New("email_message.html").Parse(codeMessageHTML))

type codeMessageText struct {
	SubjectFormat string
	Brand         string
	Heading       string
	Instruction   string
	ExpiryFormat  string
	Warning       string
	Footer        string
}

var codeMessageTextByLanguage = map[account.Language]codeMessageText{
	account.LanguageKorean: {
		SubjectFormat: "재다 인증 코드 %s",
		Brand:         "재다",
		Heading:       "인증 코드를 보내 드려요",
		Instruction:   "재다 앱에 아래 코드를 입력해 주세요.",
		ExpiryFormat:  "코드는 %d분 동안 한 번만 쓸 수 있어요.",
		Warning:       "다른 사람에게 알려 주지 마세요. 재다는 전화나 메시지로 코드를 묻지 않아요.",
		Footer:        "코드를 요청한 적이 없다면 이 메일은 무시해도 괜찮아요.",
	},
	account.LanguageEnglish: {
		SubjectFormat: "%s is your Jaeda sign-in code",
		Brand:         "Jaeda",
		Heading:       "Your sign-in code",
		Instruction:   "Enter this code in the Jaeda app.",
		ExpiryFormat:  "It works once and expires in %d minutes.",
		Warning:       "Keep it to yourself. Jaeda never asks for it by phone or message.",
		Footer:        "If you didn’t ask for a code, you can ignore this email.",
	},
}

func renderCodeMessage(email, code string, language account.Language) (mailer.Message, error) {
	text := codeMessageTextByLanguage[language]
	expiry := fmt.Sprintf(text.ExpiryFormat, int(emailCodeLifetime.Minutes()))

	var html strings.Builder
	err := codeMessageTemplate.Execute(&html, map[string]any{"Language": language, "Text": text, "Code": code, "Expiry": expiry})
	if err != nil {
		return mailer.Message{}, fmt.Errorf("render the email code message: %w", err)
	}
	return mailer.Message{
		To:      email,
		Subject: fmt.Sprintf(text.SubjectFormat, code),
		Text:    strings.Join([]string{text.Instruction, code, expiry + " " + text.Warning, text.Footer}, "\n\n") + "\n",
		HTML:    html.String(),
	}, nil
}
