from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import date
from typing import Generic, TypeVar

from mcp.types import Tool, ToolAnnotations
from pydantic import ConfigDict, Field, ValidationError

from sunup.assistants.schemas import AssistantScope
from sunup.assistants.tools.caller import Caller
from sunup.core.errors import InvalidRequestError
from sunup.core.schemas import ApiModel
from sunup.services import Services


class ToolArguments(ApiModel):
    # A misspelt parameter must fail, because ignoring it would lose the user's request.
    model_config = ConfigDict(extra="forbid")


class ToolResult(ApiModel):
    today: date = Field(description="Today's date in the user's timezone.")
    timezone: str


ArgumentsT = TypeVar("ArgumentsT", bound=ToolArguments)


@dataclass(frozen=True, kw_only=True)
class ToolDefinition(Generic[ArgumentsT]):
    name: str
    title: str
    description: str
    scope: AssistantScope
    annotations: ToolAnnotations
    arguments_model: type[ArgumentsT]
    result_model: type[ToolResult]
    function: Callable[[Services, Caller, ArgumentsT], ToolResult]

    def to_mcp_tool(self) -> Tool:
        return Tool(
            name=self.name,
            title=self.title,
            description=self.description,
            annotations=self.annotations,
            input_schema=self.arguments_model.model_json_schema(),
            output_schema=self.result_model.model_json_schema(mode="serialization"),
        )

    def call_function(
        self, services: Services, caller: Caller, raw_arguments: Mapping[str, object]
    ) -> ToolResult:
        # Some models send null for every parameter that they do not mean to set.
        given_arguments = {
            name: value for name, value in raw_arguments.items() if value is not None
        }
        try:
            arguments = self.arguments_model.model_validate(given_arguments)
        except ValidationError as error:
            problems = (f"{item['loc'][0]}: {item['msg']}" for item in error.errors())
            raise InvalidRequestError("; ".join(problems)) from error
        return self.function(services, caller, arguments)
