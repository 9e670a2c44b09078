export const lookAlikes = { nuMe: '“nu” ends in a loop; “me” does not.' }
