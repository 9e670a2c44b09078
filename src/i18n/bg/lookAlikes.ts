export const lookAlikes = { nuMe: '„nu“ завършва с примка, а „me“ – не.' }
