export const profile = {
  offline: 'You’re offline. Connect to save your profile.',
  purpose: 'We use these details for your reference ranges, BMI and body age.',
  language: 'Language',
  setup: { title: 'Tell us about you', submit: 'Save and start' },
  edit: { title: 'Edit profile', saved: 'Profile saved' },
  birthDate: {
    label: 'Birth date',
    placeholder: 'Choose a date',
    required: 'Choose your birth date.',
    invalid: 'Jaeda is for ages {{minimumAge}} to {{maximumAge}}.',
  },
  sex: { label: 'Sex', f: 'Female', m: 'Male', required: 'Choose your sex.' },
  height: { label: 'Height', invalid: 'Enter a height from {{minimum}} to {{maximum}} cm.' },
};
