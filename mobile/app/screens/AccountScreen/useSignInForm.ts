import { api, Credentials, LinkRequest, Registration } from "@field-agency/core"
import { useState } from "react"
import * as z from "zod"

import { type SchemaForm, useSchemaForm, useWrite } from "@/hooks"
import { useDevice } from "@/models"

export type SignInMode = "password" | "register" | "link"

// One form serves the three modes, so that what was typed stays when the mode changes.
const Typed = z.object({ name: z.string(), email: z.string(), password: z.string() })
type Typed = z.infer<typeof Typed>

const RULES: Record<SignInMode, z.ZodType<Typed, Typed>> = {
  password: Typed.extend(Credentials.shape),
  register: Typed.extend(Registration.shape),
  link: Typed.extend(LinkRequest.shape),
}

interface SignInForm {
  form: SchemaForm<Typed, Typed>
  mode: SignInMode
  setMode(mode: SignInMode): void
  /** The address that the last link went to. */
  linkSentTo: string | null
  submit(): void
}

export function useSignInForm(): SignInForm {
  const device = useDevice()
  const [mode, setMode] = useState<SignInMode>("password")
  const [linkSentTo, setLinkSentTo] = useState<string | null>(null)
  const form = useSchemaForm(RULES[mode], { name: "", email: "", password: "" }, { guarded: false })
  const login = useWrite(api.auth.login, { form, onDone: device.signIn })
  const register = useWrite(api.auth.register, { form, onDone: device.signIn })
  const sendLink = useWrite(api.auth.sendLink, { form })

  const submit = form.handleSubmit(async ({ name, email, password }) => {
    if (mode === "password") return login.run({ body: { email, password } })
    if (mode === "register") return register.run({ body: { name, email, password } })
    const result = await sendLink.run({ body: { email } })
    setLinkSentTo(result.ok ? email : null)
  })

  return {
    form,
    mode,
    linkSentTo,
    submit: () => submit(),
    setMode(next) {
      form.reset(form.getValues())
      setLinkSentTo(null)
      setMode(next)
    },
  }
}
