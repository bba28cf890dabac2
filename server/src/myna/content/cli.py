"""The `myna content` commands. Each imports what it needs, so that the CLI starts quickly."""

import json
import os
from pathlib import Path
from typing import TYPE_CHECKING, Annotated

import typer

from myna.content.options import (
    DEFAULT_EMOJI_DIRECTORY,
    DEFAULT_FONT_FILE,
    ContentDirectory,
    EmojiDirectory,
    FontFile,
)
from myna.content.reports import create_progress, print_changed_ids, print_problems
from myna.content.spreadsheet.cli import import_textbook

if TYPE_CHECKING:
    from myna.content.context import ContentContext
    from myna.content.validation import Content
    from myna.media.storage import MediaStorage

app = typer.Typer(help="Validate, load and render content.", no_args_is_help=True)
app.command("import-textbook")(import_textbook)


@app.command("validate")
def run_validate(
    directory: ContentDirectory,
    as_json: Annotated[bool, typer.Option("--json", help="Print the report as JSON.")] = False,
    emoji_directory: EmojiDirectory = DEFAULT_EMOJI_DIRECTORY,
) -> None:
    """Report every problem in DIRECTORY with its file and entry. Needs no database."""
    context, content = _read_directory(directory, emoji_directory)
    counts = content.count_entries()
    if as_json:
        errors = [problem.to_json() for problem in context.errors]
        warnings = [problem.to_json() for problem in context.warnings]
        typer.echo(
            json.dumps({**counts, "errors": errors, "warnings": warnings}, ensure_ascii=False, indent=2)
        )
    else:
        print_problems("warning", context.warnings)
        print_problems("error", context.errors)
        counts |= {"warningCount": len(context.warnings), "errorCount": len(context.errors)}
        typer.echo(
            ", ".join(f"{name.removesuffix('Count')} count: {count}" for name, count in counts.items())
        )
    if context.errors:
        raise typer.Exit(1)


@app.command("coverage")
def run_coverage(
    directory: ContentDirectory,
    files: Annotated[
        list[Path] | None, typer.Argument(exists=True, dir_okay=False, help="Count only these files.")
    ] = None,
    emoji_directory: EmojiDirectory = DEFAULT_EMOJI_DIRECTORY,
) -> None:
    """List the words that the glossary lacks, most frequent first, and the share of text that it covers."""
    from myna.content.coverage import measure_coverage, select_texts

    context, content = _read_directory(directory, emoji_directory, check_words=False)
    coverage = measure_coverage(select_texts(context, files or []), content.glossary)
    for word, count in coverage.missing_words.most_common():
        typer.echo(f"{count:6} {word}")
    typer.echo(f"Names, not counted: {', '.join(sorted(coverage.names)) or 'none'}")
    typer.echo(f"Coverage: {coverage.percentage:.2f}% of {coverage.word_count} words")
    if context.errors:
        typer.echo("The content has errors, so the figures may omit files; run `validate`.", err=True)


@app.command("preview")
def run_preview(
    directory: ContentDirectory,
    targets: Annotated[
        list[str], typer.Argument(help="Story ids, book ids, or sprites, backgrounds, covers or random.")
    ],
    output_directory: Annotated[
        Path, typer.Option("--output", file_okay=False, help="The directory for the PNG files.")
    ],
    seed: Annotated[int, typer.Option(help="Selects the scenes of the random target.")] = 0,
    emoji_directory: EmojiDirectory = DEFAULT_EMOJI_DIRECTORY,
) -> None:
    """Write contact sheets of story scenes or artwork, and print their paths. Needs no database."""
    from myna.content.context import ContentContext
    from myna.content.emoji import EmojiSet
    from myna.stories.content.preview import PreviewError, write_preview
    from myna.stories.content.reading import read_stories

    content = read_stories(ContentContext(directory, EmojiSet(emoji_directory)))
    for target in targets:
        try:
            paths = write_preview(content, target, output_directory, seed)
        except PreviewError as error:
            raise typer.BadParameter(str(error)) from error
        typer.echo("\n".join(map(str, paths)))


@app.command("load")
def run_load(
    directory: ContentDirectory,
    emoji_directory: EmojiDirectory = DEFAULT_EMOJI_DIRECTORY,
    font_file: FontFile = DEFAULT_FONT_FILE,
) -> None:
    """Make the library match DIRECTORY, or change nothing if it has errors. Removed content is retired."""
    from myna.content.fingerprint import compute_fingerprint, lock_content_load
    from myna.database import open_session
    from myna.media.images import has_font, store_font
    from myna.media.storage import get_storage

    _require_settings()
    storage = get_storage()
    fingerprint = storage.derive_name(compute_fingerprint(directory, emoji_directory, font_file))
    with open_session() as session:
        last_load = lock_content_load(session)
        if last_load.fingerprint == fingerprint and has_font(storage):
            typer.echo("No changes.")
            return
        from myna.content.loading import load_content

        context, content = _read_directory(directory, emoji_directory, alignment_cache=storage)
        print_problems("warning", context.warnings)
        print_problems("error", context.errors)
        if context.errors:
            typer.echo(f"Nothing was loaded; error count: {len(context.errors)}")
            raise typer.Exit(1)
        with context.progress:
            changes = load_content(session, storage, context, content)
        store_font(storage, font_file)
        last_load.fingerprint = fingerprint

    for table in changes:
        print_changed_ids(table.table_name, "added", table.added_ids)
        print_changed_ids(table.table_name, "updated", table.updated_ids)
        print_changed_ids(table.table_name, "retired", table.retired_ids)
    if not any(table.added_ids or table.updated_ids or table.retired_ids for table in changes):
        typer.echo("No changes.")


@app.command("render")
def run_render(
    prefix: Annotated[
        str, typer.Option(help="Render only the lessons and stories whose id starts with this.")
    ] = "",
    process_count: Annotated[int, typer.Option("--processes", min=1)] = os.cpu_count() or 1,
) -> None:
    """Render the loaded content's missing audio and video. An interrupted run can be repeated."""
    from myna.content.rendering import list_render_jobs, render_jobs
    from myna.database import open_session

    _require_settings()
    _require_flite()
    with open_session() as session:
        jobs = [
            job for job in list_render_jobs(session) if (job.topic or "").partition(":")[2].startswith(prefix)
        ]
    if not jobs:
        raise typer.BadParameter(f"no loaded lesson or story has an id that starts with {prefix!r}")
    with create_progress() as progress:
        outcomes = render_jobs(jobs, process_count, progress)
    typer.echo(
        f"Rendered: {outcomes['ready']}, already rendered: {len(jobs) - outcomes.total()}, "
        f"running on a worker: {outcomes['pending']}, failed: {outcomes['failed']}"
    )
    if outcomes["failed"]:
        raise typer.Exit(1)


def _read_directory(
    directory: Path,
    emoji_directory: Path,
    *,
    check_words: bool = True,
    alignment_cache: "MediaStorage | None" = None,
) -> "tuple[ContentContext, Content]":
    from myna.content.context import ContentContext
    from myna.content.emoji import EmojiSet
    from myna.content.validation import read_content
    from myna.content.words import check_spoken_texts

    _require_flite()
    with create_progress() as progress:
        context = ContentContext(directory, EmojiSet(emoji_directory), progress, alignment_cache)
        content = read_content(context)
        if check_words:
            check_spoken_texts(context)
    return context, content


def _require_settings() -> None:
    from pydantic import ValidationError

    from myna.settings import get_settings

    try:
        get_settings()
    except ValidationError as error:
        for detail in error.errors():
            typer.echo(f"MYNA_{str(detail['loc'][0]).upper()}: {detail['msg']}", err=True)
        raise typer.Exit(1) from error


def _require_flite() -> None:
    from myna.speech.flite import FliteNotFoundError, require_flite

    try:
        require_flite()
    except FliteNotFoundError as error:
        typer.echo(str(error), err=True)
        raise typer.Exit(1) from error
