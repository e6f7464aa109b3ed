import {
  api,
  Credentials,
  LinkRequest,
  type LinkRequested,
  Registration,
  type SignedInByPassword,
} from "@field-agency/core"
import { useQueryClient } from "@tanstack/react-query"
import { useState } from "react"
import * as z from "zod"

import { type SchemaForm, useSchemaForm, useWrite } from "@/hooks"
import { useDevice } from "@/models"
import { keyOf } from "@/services/cache/keys"

export type SignInMode = "password" | "register" | "link"

// One form serves the three modes, so that what was typed stays when the mode changes.
const Typed = z.object({ name: z.string(), email: z.string(), password: z.string() })
type Typed = z.infer<typeof Typed>

const RULES: Record<SignInMode, z.ZodType<Typed, Typed>> = {
  password: Typed.extend(Credentials.shape),
  register: Typed.extend(Registration.shape),
  link: Typed.extend(LinkRequest.shape),
}

type LastLink = LinkRequested & { email: string }

interface SignInForm {
  form: SchemaForm<Typed, Typed>
  mode: SignInMode
  setMode(mode: SignInMode): void
  lastLink: LastLink | null
  submit(): void
}

export function useSignInForm(): SignInForm {
  const device = useDevice()
  const cache = useQueryClient()
  const [mode, setMode] = useState<SignInMode>("password")
  const [lastLink, setLastLink] = useState<LastLink | null>(null)
  const form = useSchemaForm(RULES[mode], { name: "", email: "", password: "" }, { guarded: false })

  function enter({ token, ...me }: SignedInByPassword): void {
    // After an expiry `me` is fetched, so the old member's screens unmount before the next's mount.
    const { expired } = device
    // In this order, since a change of member empties the cache.
    device.signIn({ token, member: me.member })
    if (!expired) cache.setQueryData(keyOf(api.me.get), me)
  }
  const login = useWrite(api.auth.login, { form, onDone: enter })
  const register = useWrite(api.auth.register, { form, onDone: enter })
  const sendLink = useWrite(api.auth.sendLink, { form })

  const submit = form.handleSubmit(async ({ name, email, password }) => {
    if (mode === "password") return login.run({ body: { email, password } })
    if (mode === "register") {
      const { ok } = await register.run({ body: { name, email, password } })
      // Registration may have closed since this screen opened.
      if (!ok) void cache.invalidateQueries({ queryKey: keyOf(api.server.health) })
      return
    }
    const result = await sendLink.run({ body: { email } })
    setLastLink(result.ok ? { email, ...result.data } : null)
  })

  return {
    form,
    mode,
    lastLink,
    submit: () => submit(),
    setMode(next) {
      form.reset(form.getValues())
      setLastLink(null)
      setMode(next)
    },
  }
}
