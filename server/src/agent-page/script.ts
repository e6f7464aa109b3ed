import { fileTooLarge, LIMITS } from "@field-agency/core"

import { inline } from "../http/html"

/**
 * Sends a file as soon as it is chosen, and shows how far it has got. The page works without it.
 * Forms that are being filled in or sent are carried over into the page that comes back.
 */
export const UPLOAD_SCRIPT = inline(
  "script",
  `document.documentElement.className = "scripted"
  function send(form) {
    const file = form.elements.file.files[0], status = form.querySelector("[role=status]")
    const say = (words, failed) => {
      status.textContent = words
      status.className = failed ? "danger" : ""
      form.classList.toggle("chosen", failed)
      form.elements.file.disabled = !failed
    }
    const limit = file.type.startsWith("video/") ? ${LIMITS.videoBytes} : ${LIMITS.documentBytes}
    if (file.size > limit) return say(${JSON.stringify(fileTooLarge().message)}, true)
    const request = new XMLHttpRequest(), data = new FormData(form)
    request.open("POST", form.action)
    request.responseType = "document"
    request.upload.onprogress = (sent) => say("Sending… " + Math.floor(100 * sent.loaded / sent.total) + "%", false)
    request.onerror = () => say("It was not sent. Check your connection, then tap Upload.", true)
    request.onload = () => {
      const page = request.response
      if (!page || !page.querySelector("main")) return request.onerror()
      for (const other of document.querySelectorAll("form[data-touched]")) {
        const fresh = other !== form && page.getElementById(other.id)
        if (fresh) fresh.replaceWith(other)
      }
      document.title = page.title
      document.body.replaceWith(page.body)
      const news = document.querySelector("[autofocus]")
      if (news) news.focus()
    }
    say("Sending…", false)
    request.send(data)
  }
  addEventListener("change", ({ target }) => {
    const form = target.form
    if (!form || !form.elements.file) return
    form.dataset.touched = ""
    if (target.type !== "file" || !target.files.length) return
    target.previousElementSibling.textContent = target.files[0].name
    form.classList.add("chosen")
    if (form.reportValidity()) send(form)
  })
  addEventListener("submit", (event) => {
    if (!event.target.elements.file) return
    event.preventDefault()
    send(event.target)
  })`,
)
