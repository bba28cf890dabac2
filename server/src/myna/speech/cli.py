import json
from enum import StrEnum
from pathlib import Path
from typing import Annotated, NoReturn

import typer

from myna.speech.phones import InvalidPhonesError, remove_stress
from myna.speech.problems import describe_unknown_word, find_text_error

app = typer.Typer(help="Inspect speech synthesis.", no_args_is_help=True)


class VoiceOption(StrEnum):
    FEMALE = "female"
    MALE = "male"


@app.command("synthesize")
def synthesize_text(
    text: Annotated[str, typer.Argument(help="English text, which may hold overrides such as read{red}.")],
    output: Annotated[Path, typer.Option(dir_okay=False, help="The file to write: .wav, or else AAC.")],
    voice: VoiceOption = VoiceOption.FEMALE,
    directory: Annotated[
        Path | None,
        typer.Option(
            exists=True,
            file_okay=False,
            help="The content directory whose pronunciations apply; by default content, if it exists.",
        ),
    ] = None,
    as_json: Annotated[bool, typer.Option("--json", help="Print the tokens as JSON.")] = False,
) -> None:
    """Speak a text, and print the timing and phones of each token."""
    from myna.media.audio import encode_audio, write_wav
    from myna.speech.flite import FliteNotFoundError
    from myna.speech.synthesis import synthesize_speech
    from myna.speech.text import split_sentences
    from myna.speech.transcription import find_unknown_words, transcribe_sentences

    sentences = split_sentences(text)
    pronunciations = _read_pronunciations(directory or Path("content"))
    if message := find_text_error(text):
        _exit_with_error(message)
    if not output.parent.is_dir():
        _exit_with_error(f"The directory {output.parent} does not exist")
    try:
        speech = synthesize_speech(sentences, voice, pronunciations)
    except (FliteNotFoundError, InvalidPhonesError) as error:
        _exit_with_error(str(error))
    write_audio = write_wav if output.suffix.lower() == ".wav" else encode_audio
    write_audio(speech.samples, output)

    for word in find_unknown_words(text, pronunciations):
        typer.echo(f"warning: {describe_unknown_word(word)}", err=True)
    transcriptions = [token for tokens in transcribe_sentences(sentences, pronunciations) for token in tokens]
    pairs = list(zip(speech.timings, transcriptions, strict=True))
    if as_json:
        tokens = [
            {
                "word": timing.word,
                "startMs": timing.start_ms,
                "endMs": timing.end_ms,
                "phones": remove_stress(transcription.phones),
            }
            for timing, transcription in pairs
        ]
        typer.echo(json.dumps({"tokens": tokens}, ensure_ascii=False))
        return
    for timing, transcription in pairs:
        typer.echo(
            f"{timing.start_ms:>6} {timing.end_ms:>6}  {timing.word:<16} {' '.join(transcription.phones)}"
        )


def _read_pronunciations(directory: Path) -> dict[str, str]:
    from myna.content.schemas import WordMapping
    from myna.content.yaml_files import read_yaml_file

    pronunciations: dict[str, str] = {}
    for path in sorted(directory.glob("pronunciations/*.yaml")):
        entries, problems = read_yaml_file(directory, path.relative_to(directory).as_posix(), WordMapping)
        if entries is None:
            _exit_with_error("\n".join(map(str, problems)))
        pronunciations |= entries.root
    return pronunciations


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)
