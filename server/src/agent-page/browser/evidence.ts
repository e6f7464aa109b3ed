// Makes a photo of evidence small before its form is sent. The page works without this.
import { shrink } from "./shrink"

async function shrinkInPlace(field: HTMLInputElement, chosen: File): Promise<void> {
  const submit = document.querySelector<HTMLButtonElement>("[form=result]")!
  submit.disabled = true
  try {
    const holder = new DataTransfer()
    holder.items.add(await shrink(chosen))
    if (field.files?.[0] === chosen) field.files = holder.files
  } catch {
    // An old browser cannot fill a file field, and sends the photo as it is.
  }
  submit.disabled = false
}

document.documentElement.className = "scripted"
addEventListener("change", ({ target }) => {
  if (!(target instanceof HTMLInputElement) || !target.files) return
  const label = target.previousElementSibling!
  const prompt = (target.dataset.prompt ??= label.textContent!)
  const chosen = target.files[0]
  label.textContent = chosen?.name ?? prompt
  if (chosen) void shrinkInPlace(target, chosen)
})
